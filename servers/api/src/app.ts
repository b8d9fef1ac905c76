import type { Dependencies } from './dependencies';
import { createHttpServer } from './httpServer';
import { registerApiReference } from './plugins/apiReference.plugin';
import { registerAuthentication } from './plugins/authentication.plugin';
import { registerCompression } from './plugins/compression.plugin';
import { registerDraining } from './plugins/draining.plugin';
import { registerEmptyBody } from './plugins/emptyBody.plugin';
import { registerErrorHandler } from './plugins/errors/errorHandler.plugin';
import { registerLoadShedding } from './plugins/loadShedding.plugin';
import { registerMaintenance } from './plugins/maintenance.plugin';
import { registerMultipart } from './plugins/multipart.plugin';
import { registerRateLimit } from './plugins/rateLimit.plugin';
import { registerSecurityHeaders } from './plugins/securityHeaders.plugin';
import { registerValidation } from './plugins/validation.plugin';
import { registerRoutes } from './routes';
import type { App } from './routes/routes.types';
import { createServices, type Services } from './services';

export async function buildApp(
  dependencies: Dependencies,
): Promise<{ app: App; services: Services }> {
  const services = await createServices(dependencies);
  const app = createHttpServer(dependencies);

  app.addHook('onClose', () => services.hotelIndex.close());
  registerDraining(app);
  registerMaintenance(app, services);

  // Hooks run in the order of registration, so a rejected request never reaches the database.
  registerErrorHandler(app);
  registerSecurityHeaders(app, dependencies.settings);
  registerLoadShedding(app, dependencies);
  await registerRateLimit(app, services.rateLimit, dependencies);
  registerEmptyBody(app);
  registerValidation(app);
  await registerMultipart(app);
  registerAuthentication(app, services.account);
  await registerCompression(app);
  await registerApiReference(app);

  await registerRoutes(app, services, dependencies);
  return { app, services };
}
