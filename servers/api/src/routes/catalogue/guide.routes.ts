import { getCitySchema, getPlaceSchema } from '@nightpin/core/schemas';
import type { GuideService } from '../../services/catalogue/guide.service';
import type { App } from '../routes.types';

export function registerGuideRoutes(app: App, guides: GuideService): void {
  app.get('/cities/:id', { schema: getCitySchema }, async request =>
    guides.getCity(request.params.id, request.query.currency, await request.findViewer()),
  );

  app.get('/places/:id', { schema: getPlaceSchema }, async request =>
    guides.getPlace(request.params.id, request.query.currency, await request.findViewer()),
  );
}
