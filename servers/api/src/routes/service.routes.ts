import { checkReadinessSchema } from '@nightpin/core/schemas';
import type { App } from './routes.types';

export function registerServiceRoutes(app: App, _dependencies: unknown): void {
  app.get('/health', { schema: checkReadinessSchema }, () => ({ status: 'ok' as const }));
}
