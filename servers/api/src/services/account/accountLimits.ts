import { DAY_MS, HOUR_MS, MAX_PHOTOS_PER_DAY } from '@nightpin/core';

/** Allows each subject `limit` usages in any period of `windowMs`. */
export interface Quota {
  name: string;
  limit: number;
  windowMs: number;
  refusalMessage: string;
}

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** How long a suspension outlives the deletion of its account. */
export const SUSPENSION_RETENTION_MS = 365 * DAY_MS;

export const CODES_PER_ADDRESS: Quota = {
  name: 'codes-per-address',
  limit: 5,
  windowMs: HOUR_MS,
  refusalMessage: 'Too many codes were requested. Please try again in an hour.',
};

export const CODES_PER_CLIENT: Quota = {
  ...CODES_PER_ADDRESS,
  name: 'codes-per-client',
  limit: 60,
};

export const PHOTOS_PER_MEMBER: Quota = {
  name: 'photos-per-member',
  limit: MAX_PHOTOS_PER_DAY,
  windowMs: DAY_MS,
  refusalMessage: `You can add up to ${MAX_PHOTOS_PER_DAY} photos a day. Please try again tomorrow.`,
};
