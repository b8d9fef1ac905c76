import type { CatalogueServices } from '../../services/catalogue';
import type { App } from '../routes.types';
import { registerDealRoutes } from './deal.routes';
import { registerGuideRoutes } from './guide.routes';
import { registerHotelRoutes } from './hotel.routes';

export function registerCatalogueRoutes(app: App, services: CatalogueServices): void {
  registerHotelRoutes(app, services);
  registerDealRoutes(app, services.deals);
  registerGuideRoutes(app, services.guides);
}
