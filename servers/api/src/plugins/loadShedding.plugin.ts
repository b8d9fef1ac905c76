import type { Dependencies } from '../dependencies';
import { MAX_QUEUED_QUERIES } from '../limits';
import type { App } from '../routes/routes.types';
import { LIVENESS_PATH } from '../routes/service.routes';
import { OVERLOADED } from './errors/errorReply';
import { createEventLoopMonitor } from './eventLoopMonitor';

const RETRY_AFTER_SECONDS = 2;

/** Answers 503, without doing the work, while the event loop or the database pool is saturated. */
export function registerLoadShedding(
  app: App,
  { settings, pool }: Pick<Dependencies, 'settings' | 'pool'>,
): void {
  const eventLoop = createEventLoopMonitor(
    app.server,
    settings.MAX_EVENT_LOOP_DELAY_MS || Infinity,
  );

  app.addHook('onRequest', async (request, reply) => {
    const isOverloaded = eventLoop.isSaturated() || pool.waitingCount >= MAX_QUEUED_QUERIES;
    // A failed liveness probe would make the supervisor restart a process that is merely busy.
    if (!isOverloaded || request.routeOptions.url === LIVENESS_PATH) return;
    // Sent rather than thrown, because logging a stack for each rejection would add to the load.
    return reply.status(503).header('retry-after', RETRY_AFTER_SECONDS).send(OVERLOADED);
  });
}
