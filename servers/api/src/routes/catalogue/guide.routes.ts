import { getCitySchema, getPlaceSchema } from '@nightpin/core/schemas';
import type { GuideService } from '../../services/catalogue/guide.service';
import type { App } from '../routes.types';

export function registerGuideRoutes(app: App, guides: GuideService): void {
  app.get('/cities/:id', { schema: getCitySchema }, ({ params, query, viewer }) =>
    guides.getCity(params.id, query.currency, viewer),
  );

  app.get('/places/:id', { schema: getPlaceSchema }, ({ params, query, viewer }) =>
    guides.getPlace(params.id, query.currency, viewer),
  );
}
