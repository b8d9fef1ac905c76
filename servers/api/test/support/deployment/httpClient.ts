import { once } from 'node:events';
import { request } from 'node:http';
import { createUploadForm } from '../contentFactories';

/** `call` is a method and a path, such as `GET /me`. `body` is sent as JSON unless it is a form. */
export async function callApi(server, call, { token, body } = {}) {
  const [method, path] = call.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const isJsonReply = response.headers.get('content-type')?.includes('json');
  const data = isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, data };
}

/** Sends the first half of a photo upload, and resolves once the server has accepted the request. */
export async function startPartialUpload(server, token, target) {
  const encodedForm = new Response(createUploadForm(target));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const halfLength = Math.floor(body.length / 2);
  const upload = request(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encodedForm.headers.get('content-type'),
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  await new Promise(resolve => upload.write(body.subarray(0, halfLength), resolve));

  return {
    async finishUpload() {
      const [response] = await once(upload.end(body.subarray(halfLength)), 'response');
      return response.resume().statusCode;
    },
    dropConnection: () => once(upload.destroy(), 'error'),
  };
}
