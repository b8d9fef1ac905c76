import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import Fastify from 'fastify';
import type { Dependencies } from './dependencies';
import {
  HEADERS_TIMEOUT_MS,
  MAX_HEADER_BYTES,
  MAX_JSON_BODY_BYTES,
  REQUEST_BODY_TIMEOUT_MS,
  SOCKET_INACTIVITY_TIMEOUT_MS,
} from './limits';
import { handleConnectionError, handleRequestError } from './plugins/errors/errorHandler.plugin';
import { RequestLogController } from './plugins/requestLogController';
import type { App } from './routes/routes.types';

export function createHttpServer({
  settings,
  logger,
}: Pick<Dependencies, 'settings' | 'logger'>): App {
  return Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    http: { maxHeaderSize: MAX_HEADER_BYTES, headersTimeout: HEADERS_TIMEOUT_MS },
    requestTimeout: REQUEST_BODY_TIMEOUT_MS,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    // During shutdown, a request on a connection that is already open is still served.
    return503OnClosing: false,
    frameworkErrors: handleRequestError,
    clientErrorHandler: handleConnectionError,
  }).withTypeProvider<TypeBoxTypeProvider>();
}
