import { getHotelSchema } from '@nightpin/core/schemas';
import type { HotelService } from '../../services/catalogue/hotel.service';
import type { App } from '../routes.types';

export function registerHotelRoutes(app: App, hotels: HotelService): void {
  app.get('/hotels/:id', { schema: getHotelSchema }, async request =>
    hotels.getHotel(request.params.id, request.query.currency, await request.findViewer()),
  );
}
