import type { Position, Suggestion } from '@nightpin/core';
import type { Api, HotelSearchRequest, UploadFile } from './api.types';
import { type HttpRequest, sendRequest } from './httpClient';

function formatPosition({ lat, lng }: Position): string {
  return `${lat},${lng}`;
}

function createSearchParameters({ area, filter, currency, near }: HotelSearchRequest): object {
  return {
    ...('bbox' in area
      ? { bbox: area.bbox.join(',') }
      : { around: formatPosition(area.around), aspect: area.aspect }),
    currency,
    priceMin: filter.priceMin,
    priceMax: filter.priceMax,
    stars: filter.stars.join(','),
    near: near && formatPosition(near),
  };
}

function createFormData(fields: Record<string, string | undefined>, file: UploadFile): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, value);
  }
  formData.append('file', file as Blob);
  return formData;
}

export function createHttpApi(baseUrl: string): Api {
  let headers: Record<string, string> = {};

  function sendCall<Reply>(method: string, url: string, request: HttpRequest = {}): Promise<Reply> {
    return sendRequest({ baseURL: baseUrl, method, url, headers, ...request });
  }

  async function sendCommand(method: string, url: string, data?: object): Promise<void> {
    await sendCall(method, url, { data });
  }

  function getJson<Reply>(url: string, params?: object): Promise<Reply> {
    return sendCall('GET', url, { params });
  }

  return {
    setToken(token) {
      headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    },
    getImageSource(mediaPath, width, isPrivate = false) {
      const uri = `${baseUrl}${mediaPath}?width=${width}`;
      return isPrivate ? { uri, headers } : { uri };
    },

    async checkHealth() {
      await getJson('/health');
    },
    getServiceInfo: () => getJson('/about'),

    searchHotels: request => getJson('/hotels', createSearchParameters(request)),
    async listSuggestions({ query, kind, near }) {
      const reply = await getJson<{ items: Suggestion[] }>('/search', {
        q: query,
        kind,
        near: near && formatPosition(near),
      });
      return reply.items;
    },
    getHotel: (id, currency) => getJson(`/hotels/${encodeURIComponent(id)}`, { currency }),
    getCity: (id, currency) => getJson(`/cities/${encodeURIComponent(id)}`, { currency }),
    getPlace: (id, currency) => getJson(`/places/${encodeURIComponent(id)}`, { currency }),
    listCityActivity: (cityId, cursor) => getJson(`/cities/${cityId}/activity`, { cursor }),
    listDeals(scope, currency, cursor) {
      const scopeParameters =
        'near' in scope
          ? { lat: scope.near.lat, lng: scope.near.lng }
          : { interests: scope.interests.join(',') };
      return getJson('/deals', { ...scopeParameters, currency, cursor });
    },
    getRoute: ({ from, to, mode }) =>
      getJson('/route', { from: formatPosition(from), to: formatPosition(to), mode }),

    requestCode: address => sendCommand('POST', '/auth/code', address),
    createSession: (address, code) =>
      sendCall('POST', '/auth/session', { data: { ...address, code } }),
    deleteSession: () => sendCommand('DELETE', '/auth/session'),
    getMe: () => getJson('/me'),
    updateMe: changes => sendCall('PATCH', '/me', { data: changes }),
    deleteMe: () => sendCommand('DELETE', '/me'),
    uploadAvatar: file => sendCall('PUT', '/me/avatar', { data: createFormData({}, file) }),
    deleteAvatar: () => sendCall('DELETE', '/me/avatar'),
    listMyContent: cursor => getJson('/me/content', { cursor }),
    listFavourites: (currency, cursor) => getJson('/me/favourites', { currency, cursor }),
    addFavourite: hotelId => sendCommand('PUT', `/me/favourites/${hotelId}`),
    removeFavourite: hotelId => sendCommand('DELETE', `/me/favourites/${hotelId}`),
    listBlockedMembers: cursor => getJson('/me/blocks', { cursor }),
    blockMember: userId => sendCommand('PUT', `/me/blocks/${userId}`),
    unblockMember: userId => sendCommand('DELETE', `/me/blocks/${userId}`),

    listReviews: ({ targetType, targetId }, cursor) =>
      getJson('/reviews', { targetType, targetId, cursor }),
    saveReview: input => sendCall('POST', '/reviews', { data: input }),
    deleteReview: id => sendCommand('DELETE', `/reviews/${id}`),
    listPhotos: ({ targetType, targetId }, cursor) =>
      getJson('/photos', { targetType, targetId, cursor }),
    uploadPhoto: (fields, file, options) =>
      sendCall('POST', '/photos', { data: createFormData(fields, file), ...options }),
    updatePhoto: (id, caption) => sendCall('PATCH', `/photos/${id}`, { data: { caption } }),
    deletePhoto: id => sendCommand('DELETE', `/photos/${id}`),
    listComments: (reviewId, cursor) => getJson('/comments', { reviewId, cursor }),
    createComment: (reviewId, body, uploadId) =>
      sendCall('POST', '/comments', { data: { reviewId, body, uploadId } }),
    updateComment: (id, body) => sendCall('PATCH', `/comments/${id}`, { data: { body } }),
    deleteComment: id => sendCommand('DELETE', `/comments/${id}`),

    createReport: input => sendCommand('POST', '/reports', input),
    listModerationQueue: cursor => getJson('/moderation', { cursor }),
    hideReportedItem: entryId => sendCommand('POST', `/moderation/${entryId}/hide`),
    dismissReports: entryId => sendCommand('POST', `/moderation/${entryId}/dismiss`),
    reopenReports: (entryId, input) => sendCommand('POST', `/moderation/${entryId}/reopen`, input),
    listSuspendedMembers: cursor => getJson('/moderation/suspensions', { cursor }),
    suspendMember: userId => sendCommand('PUT', `/moderation/suspensions/${userId}`),
    reinstateMember: userId => sendCommand('DELETE', `/moderation/suspensions/${userId}`),
  };
}
