import type { AccountServices } from '../../services/account';
import type { App } from '../routes.types';
import { registerAvatarRoutes } from './avatar.routes';
import { registerBlockRoutes } from './block.routes';
import { registerFavouriteRoutes } from './favourite.routes';
import { registerProfileRoutes } from './profile.routes';
import { registerSignInRoutes } from './signIn.routes';

export function registerAccountRoutes(app: App, account: AccountServices): void {
  registerSignInRoutes(app, account);
  registerProfileRoutes(app, account);
  registerAvatarRoutes(app, account);
  registerFavouriteRoutes(app, account);
  registerBlockRoutes(app, account);
}
