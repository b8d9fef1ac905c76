import underPressure from '@fastify/under-pressure';
import type { Dependencies } from '../dependencies';
import { MAX_QUEUED_QUERIES } from '../limits';
import type { App } from '../routes/routes.types';
import { LIVENESS_PATH } from '../routes/service.routes';
import { OVERLOADED } from './errors/errorReply';

const RETRY_AFTER_SECONDS = 2;

/** Answers 503 at once while the event loop or the database pool is saturated. */
export async function registerLoadShedding(
  app: App,
  { settings, pool }: Pick<Dependencies, 'settings' | 'pool'>,
): Promise<void> {
  await app.register(underPressure, {
    maxEventLoopDelay: settings.MAX_EVENT_LOOP_DELAY_MS,
    // The plugin only measures; the hook below rejects.
    pressureHandler: () => undefined,
  });

  app.addHook('onRequest', async (request, reply) => {
    const isOverloaded = app.isUnderPressure() || pool.waitingCount >= MAX_QUEUED_QUERIES;
    // A failed liveness probe would make the supervisor restart a process that is merely busy.
    if (!isOverloaded || request.routeOptions.url === LIVENESS_PATH) return;
    // Sent rather than thrown, because logging a stack for each rejection would add to the load.
    return reply.status(503).header('retry-after', RETRY_AFTER_SECONDS).send(OVERLOADED);
  });
}
