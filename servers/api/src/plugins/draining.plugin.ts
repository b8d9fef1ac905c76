import type { App } from '../routes/routes.types';

/** Without this, `app.close()` waits for the keep-alive timeout of every request in flight. */
export function registerDraining(app: App): void {
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
}
