import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import Fastify from 'fastify';
import type { Dependencies } from './dependencies';
import { registerAuthentication } from './plugins/authentication.plugin';
import { registerErrorHandler } from './plugins/errorHandler.plugin';
import { registerMultipart } from './plugins/multipart.plugin';
import { registerRoutes } from './routes';
import type { App } from './routes/routes.types';
import { createServices, type Services } from './services';

export async function buildApp(
  dependencies: Dependencies,
): Promise<{ app: App; services: Services }> {
  const services = await createServices(dependencies);
  const app: App = Fastify({
    loggerInstance: dependencies.logger,
  }).withTypeProvider<TypeBoxTypeProvider>();
  app.addHook('onClose', () => services.hotelIndex.close());
  registerErrorHandler(app);
  await registerMultipart(app);
  registerAuthentication(app, services.account);
  registerRoutes(app, services, dependencies);
  return { app, services };
}
