export const DISPLAY_CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD', 'NZD', 'SGD'] as const;
export type DisplayCurrency = (typeof DISPLAY_CURRENCIES)[number];
export const DEFAULT_CURRENCY: DisplayCurrency = 'USD';

export const INTERESTS = [
  'beach',
  'city',
  'romantic',
  'business',
  'family',
  'budget',
  'luxury',
] as const;
export type Interest = (typeof INTERESTS)[number];

/** Facilities that have an icon and a translation. A hotel may also list others as plain text. */
export const FACILITIES = [
  'wifi',
  'breakfast',
  'parking',
  'pool',
  'spa',
  'gym',
  'restaurant',
  'bar',
  'air-conditioning',
  'airport-shuttle',
  'pets',
  'accessible',
  'family-rooms',
  'business-centre',
  'beach',
  'room-service',
  'laundry',
  'kitchen',
] as const;
export type Facility = (typeof FACILITIES)[number];

export const STAR_LEVELS = [1, 2, 3, 4, 5] as const;

export const SORT_ORDERS = ['price', 'rating', 'distance'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const TARGET_TYPES = ['hotel', 'city', 'place'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const ITEM_TYPES = ['review', 'photo', 'comment'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const PLACE_KINDS = ['sight', 'restaurant', 'other'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const SUGGESTION_KINDS = ['city', 'region', 'country', 'place', 'hotel'] as const;
export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const SIGN_IN_CHANNELS = ['email', 'phone'] as const;
export type SignInChannel = (typeof SIGN_IN_CHANNELS)[number];

export const TRAVEL_MODES = ['driving', 'walking'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** Widths in pixels at which `/media` serves an image (`?width=`). */
export const IMAGE_WIDTHS = [160, 320, 640, 1280, 2048] as const;
export type ImageWidth = (typeof IMAGE_WIDTHS)[number];

export const MAX_PINS = 500;
export const TOP_ROWS_PER_ORDER = 100;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const REQUEST_TIMEOUT_MS = 15_000;
export const SIGN_IN_CODE_LENGTH = 6;
export const REPORTS_TO_HIDE = 3;
export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTOS_PER_DAY = 20;
