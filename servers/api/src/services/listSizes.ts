export const DEFAULT_PAGE_SIZE = 20;
export const FAVOURITES_PAGE_SIZE = 100;
export const OVERVIEW_REVIEW_COUNT = 5;
export const OVERVIEW_PHOTO_COUNT = 10;
export const MAX_SUGGESTIONS = 8;
