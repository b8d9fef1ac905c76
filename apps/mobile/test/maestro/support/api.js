/* global http, json, output */
// Runs inside Maestro, on the machine that runs `npm run dev`. Flows call these through `output.api`.
const API_URL = 'http://localhost:4000';

function sendRequest(method, path, body, token) {
  const headers = { 'Content-Type': 'application/json' };
  if (token) headers.Authorization = `Bearer ${token}`;
  const response = http.request(API_URL + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}.`);
  return response.body ? json(response.body) : null;
}

function getLatestCode(address) {
  return json(http.get(`${API_URL}/outbox.json`).body).find(({ to }) => to === address).code;
}

function findHotelId(hotelName) {
  const { hotels } = json(http.get(`${API_URL}/hotels?bbox=-18.4,64.6,-18.2,64.7`).body);
  return hotels.find(({ name }) => name === hotelName).id;
}

function createMember() {
  const email = `${Math.random().toString(36).slice(2)}@nightpin.example`;
  sendRequest('POST', '/auth/code', { email });
  const { token } = sendRequest('POST', '/auth/session', { email, code: getLatestCode(email) });
  sendRequest('PATCH', '/me', { displayName: 'Flow Tester' }, token);
  return { email, token };
}

function deleteMember({ token }) {
  sendRequest('DELETE', '/me', {}, token);
}

function uploadPhoto({ token }, hotelId, filePath) {
  const response = http.post(`${API_URL}/photos`, {
    headers: { Authorization: `Bearer ${token}` },
    multipartForm: {
      targetType: 'hotel',
      targetId: hotelId,
      file: { filePath, mediaType: 'image/png' },
    },
  });
  if (!response.ok) throw new Error(`POST /photos returned ${response.status}.`);
}

function createReportedReview(author, hotelId, body) {
  const input = { targetType: 'hotel', targetId: hotelId, rating: 1, body };
  const review = sendRequest('POST', '/reviews', input, author.token);
  for (const { token } of [createMember(), createMember(), createMember()]) {
    sendRequest(
      'POST',
      '/reports',
      { itemType: 'review', itemId: review.id, reason: 'Spam' },
      token,
    );
  }
}

output.api = {
  getLatestCode,
  findHotelId,
  createMember,
  deleteMember,
  uploadPhoto,
  createReportedReview,
};
