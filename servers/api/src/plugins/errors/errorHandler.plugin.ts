import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { type ApiError, ERROR_STATUSES } from '@nightpin/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../routes/routes.types';
import { createErrorReply, MALFORMED, NOT_FOUND, TOO_LARGE } from './errorReply';

export function handleRequestError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = createErrorReply(error);
  const status = ERROR_STATUSES[body.code];
  if (status >= 500) request.log.error({ err: error, code: body.code }, 'request failed');
  reply.status(status).header('cache-control', 'no-store').send(body);
}

/** Answers a request that Node's HTTP parser rejected, for which Fastify has no reply object. */
export function handleConnectionError(error: ConnectionError, socket: Socket): void {
  const isParserError = error.code?.startsWith('HPE_');
  if (isParserError && socket.writable) {
    const reply = error.code === 'HPE_HEADER_OVERFLOW' ? TOO_LARGE : MALFORMED;
    const status = ERROR_STATUSES[reply.code];
    const body = JSON.stringify(reply);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
      'Connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}

export function registerErrorHandler(app: App): void {
  app.setErrorHandler(handleRequestError);
  app.setNotFoundHandler((_request, reply) => reply.status(404).send(NOT_FOUND));
}
