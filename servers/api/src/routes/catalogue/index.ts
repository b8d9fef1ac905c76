import type { CatalogueServices } from '../../services/catalogue';
import type { App } from '../routes.types';
import { registerDealRoutes } from './deal.routes';
import { registerGuideRoutes } from './guide.routes';
import { registerHotelRoutes } from './hotel.routes';
import { registerMapSearchRoutes } from './mapSearch.routes';

export function registerCatalogueRoutes(app: App, services: CatalogueServices): void {
  registerMapSearchRoutes(app, services.mapSearch);
  registerHotelRoutes(app, services.hotels);
  registerDealRoutes(app, services.deals);
  registerGuideRoutes(app, services.guides);
}
