import {
  addFavouriteSchema,
  listFavouritesSchema,
  removeFavouriteSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { AccountServices } from '../../services/account';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerFavouriteRoutes(app: App, { favourites }: AccountServices): void {
  app.get('/me/favourites', { schema: listFavouritesSchema, config }, request =>
    favourites.listFavourites(requireViewer(request), request.query),
  );

  app.put(
    '/me/favourites/:hotelId',
    { schema: addFavouriteSchema, config },
    async (request, reply) => {
      await favourites.addFavourite(requireViewer(request), request.params.hotelId);
      reply.status(204);
    },
  );

  app.delete(
    '/me/favourites/:hotelId',
    { schema: removeFavouriteSchema, config },
    async (request, reply) => {
      await favourites.removeFavourite(requireViewer(request), request.params.hotelId);
      reply.status(204);
    },
  );
}
