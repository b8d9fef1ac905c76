import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs the route's pattern instead of the URL: query strings and tile paths reveal positions. */
function describeRequest(request: FastifyRequest, reply: FastifyReply): object {
  return {
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime * 10) / 10,
  };
}

/** Replaces each of Fastify's own log lines that contains the URL or the client's address. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const fields = describeRequest(request, reply);
    if (error) reply.log.error({ ...fields, err: error }, 'sending the reply failed');
    else reply.log.info(fields, 'request completed');
  }

  override defaultErrorLog(error: Error, _request: FastifyRequest, reply: FastifyReply): void {
    reply.log.error({ err: error }, 'the error handler failed');
  }

  override writeHeadError(error: Error, _request: FastifyRequest, reply: FastifyReply): void {
    reply.log.error({ err: error }, 'writing the reply headers failed');
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest, reply: FastifyReply): void {
    reply.log.warn(describeRequest(request, reply), 'the reply was already sent');
  }
}
