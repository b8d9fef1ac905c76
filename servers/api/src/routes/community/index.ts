import type { CommunityServices } from '../../services/community';
import type { App } from '../routes.types';
import { registerActivityRoutes } from './activity.routes';
import { registerCommentRoutes } from './comment.routes';
import { registerModerationRoutes } from './moderation.routes';
import { registerPhotoRoutes } from './photo.routes';
import { registerReviewRoutes } from './review.routes';
import { registerSuspensionRoutes } from './suspension.routes';

export function registerCommunityRoutes(app: App, community: CommunityServices): void {
  registerReviewRoutes(app, community);
  registerCommentRoutes(app, community);
  registerPhotoRoutes(app, community);
  registerActivityRoutes(app, community);
  registerModerationRoutes(app, community);
  registerSuspensionRoutes(app, community);
}
