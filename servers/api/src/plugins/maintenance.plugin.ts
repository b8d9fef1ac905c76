import { MINUTE_MS } from '@nightpin/core';
import type { App } from '../routes/routes.types';
import type { Services } from '../services';

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;

/** Deletes expired data when the server starts to listen, and periodically after that. */
export function registerMaintenance(
  app: App,
  { account, rateLimit }: Pick<Services, 'account' | 'rateLimit'>,
): void {
  let timer: NodeJS.Timeout | undefined;
  let lastRun = Promise.resolve();

  async function deleteExpiredData(): Promise<void> {
    try {
      await rateLimit.deleteExpiredWindows();
      await account.cleanup.deleteExpiredData();
    } catch (error) {
      app.log.error({ err: error }, 'deleting expired data failed');
    }
  }

  function enqueueRun(): void {
    lastRun = lastRun.then(deleteExpiredData);
  }

  app.addHook('onListen', async () => {
    enqueueRun();
    timer = setInterval(enqueueRun, MAINTENANCE_INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
