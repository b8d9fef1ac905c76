import {
  checkLivenessSchema,
  checkReadinessSchema,
  getServiceInfoSchema,
} from '@nightpin/core/schemas';
import type { StatusService } from '../services/status.service';
import type { App } from './routes.types';

export const LIVENESS_PATH = '/health/live';

const HEALTHY = { status: 'ok' } as const;

export function registerServiceRoutes(app: App, status: StatusService): void {
  const config = { isProbe: true };

  app.get(LIVENESS_PATH, { schema: checkLivenessSchema, config }, () => HEALTHY);

  for (const path of ['/health', '/health/ready']) {
    app.get(path, { schema: checkReadinessSchema, config }, async () => {
      await status.checkReadiness();
      return HEALTHY;
    });
  }

  app.get('/about', { schema: getServiceInfoSchema }, () => status.getServiceInfo());
}
