import type { Target } from './schemas';

/** The web address and deep link of each screen. None of them is a path of the API. */
export const PAGE_PATHS = {
  map: '/',
  list: '/list',
  search: '/find',
  deals: '/offers',
  favourites: '/favourites',
  compare: '/compare',
  account: '/account',
  myContent: '/account/content',
  blockedMembers: '/account/blocked',
  signIn: '/sign-in',
  moderation: '/moderate',
  hotel: '/hotel/:id',
  directions: '/hotel/:id/directions',
  city: '/city/:id',
  place: '/place/:id',
  writeReview: '/write-review/:targetType/:targetId',
  addPhoto: '/add-photo/:targetType/:targetId',
} as const;

export function getTargetPagePath({ targetType, targetId }: Target): string {
  return PAGE_PATHS[targetType].replace(':id', targetId);
}
