import type { Dependencies } from '../dependencies';
import type { Services } from '../services';
import { registerAccountRoutes } from './account';
import { registerBasemapRoutes } from './basemap.routes';
import { registerCatalogueRoutes } from './catalogue';
import { registerCataloguePhotoRoutes } from './cataloguePhoto.routes';
import { registerCommunityRoutes } from './community';
import { registerDirectionsRoutes } from './directions.routes';
import type { App } from './routes.types';
import { registerSearchRoutes } from './search.routes';
import { registerServiceRoutes } from './service.routes';
import { registerWebRoutes } from './web';

export async function registerRoutes(
  app: App,
  services: Services,
  dependencies: Dependencies,
): Promise<void> {
  registerServiceRoutes(app, services.status);
  registerCatalogueRoutes(app, services.catalogue);
  registerCataloguePhotoRoutes(app, services.cataloguePhotos);
  registerSearchRoutes(app, services.search);
  registerDirectionsRoutes(app, dependencies.router);
  registerBasemapRoutes(app, dependencies.basemap);
  registerAccountRoutes(app, services.account);
  registerCommunityRoutes(app, services.community);
  await registerWebRoutes(app, services.pagePreviews, dependencies);
}
