import { SIGN_IN_CHANNELS } from '@nightpin/core';
import { SAMPLE_CREDIT } from '../../world/credit';
import type { CallContext, Handlers } from '../call.types';
import { createBlockHandlers } from './block.handlers';
import { createCommentHandlers } from './comment.handlers';
import { createDealHandlers } from './deal.handlers';
import { createFavouriteHandlers } from './favourite.handlers';
import { createGuideHandlers } from './guide.handlers';
import { createHotelHandlers } from './hotel.handlers';
import { createPhotoHandlers } from './photo.handlers';
import { createProfileHandlers } from './profile.handlers';
import { createReportHandlers } from './report.handlers';
import { createReviewHandlers } from './review.handlers';
import { ROUTE_HANDLERS } from './route.handlers';
import { createSearchHandlers } from './search.handlers';
import { createSignInHandlers } from './signIn.handlers';
import { createSuspensionHandlers } from './suspension.handlers';

export function createHandlers(context: CallContext): Handlers {
  return {
    checkHealth() {},
    getServiceInfo: () => ({
      signInChannels: [...SIGN_IN_CHANNELS],
      contactEmail: 'hello@nightpin.example',
      credits: [SAMPLE_CREDIT],
    }),
    ...createHotelHandlers(context),
    ...createSearchHandlers(context),
    ...createDealHandlers(context),
    ...createGuideHandlers(context),
    ...ROUTE_HANDLERS,
    ...createSignInHandlers(context),
    ...createProfileHandlers(context),
    ...createFavouriteHandlers(context),
    ...createBlockHandlers(context),
    ...createReviewHandlers(context),
    ...createPhotoHandlers(context),
    ...createCommentHandlers(context),
    ...createReportHandlers(context),
    ...createSuspensionHandlers(context),
  };
}
