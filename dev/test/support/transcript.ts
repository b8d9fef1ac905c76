import { FIRST_GENERATED_ID } from '../../fake/store';

const ID_KEYS = new Set(['id', 'authorId', 'reviewId', 'itemId']);
/** Opaque to the app: only whether they are null is compared. */
const OPAQUE_KEYS = new Set(['token', 'next', 'url', 'fileId', 'avatarUrl', 'updatedAt']);
/** The fake sizes the area of a suggestion or a city by a simpler rule. */
const AREA_KEYS = new Set(['bbox', 'wholeArea']);

function maskValue(key, value) {
  if (value === null) return null;
  if (OPAQUE_KEYS.has(key) || (AREA_KEYS.has(key) && 'context' in this)) return '<opaque>';
  if (ID_KEYS.has(key) && Number(value) >= FIRST_GENERATED_ID) return '<generated>';
  if (key === 'photoUrls') return value.length;
  if (key === 'hotels') return value.toSorted((first, second) => first.id - second.id);
  // Sums of coordinates depend on the order of their terms.
  if ((key === 'lat' || key === 'lng') && 'groups' in this) return Math.round(value * 100);
  return value;
}

/** Wraps `api` so that it appends each reply or error code to `transcript`. */
export function recordCalls(api, transcript, beforeCall) {
  const { setToken, getImageSource, ...calls } = api;
  const recordedCalls = Object.entries(calls).map(([name, call]) => [
    name,
    async (...args) => {
      await beforeCall?.();
      try {
        const reply = await call(...args);
        transcript.push(JSON.parse(JSON.stringify({ name, reply }, maskValue)));
        return reply;
      } catch (error) {
        transcript.push({ name, errorCode: error.code });
        throw error;
      }
    },
  ]);
  return { setToken, getImageSource, ...Object.fromEntries(recordedCalls) };
}
