import type { FastifyRequest } from 'fastify';
import type { App } from '../routes/routes.types';

async function ignoreContentTypeWithoutBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}

/** Many HTTP clients send `Content-Type` on every call, including those without a body. */
export function registerEmptyBody(app: App): void {
  app.addHook('onRequest', ignoreContentTypeWithoutBody);

  // A chunked body is known to be empty only after it has been read.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
