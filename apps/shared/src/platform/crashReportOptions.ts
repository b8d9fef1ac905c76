import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/core';

const REDACTED_MESSAGE = '[redacted]';

/** Messages of the JavaScript engine that name only code. Any other may quote what a user typed. */
const SAFE_MESSAGE_PATTERNS = [
  /^Cannot (read|set) property '\w{1,32}' of (null|undefined)$/,
  /^Cannot (read|set) properties of (null|undefined) \((reading|setting) '\w{1,32}'\)$/,
  /^[\w$.]+ is not (a function|a constructor|defined|iterable)$/,
  /^Property '\w{1,32}' doesn't exist$/,
  /^Maximum call stack size exceeded$/,
];

/** A map tile's path is a position. */
const TILE_PATH_PREFIX = '/basemap/';

/** Query strings hold positions and search terms. */
function removeQuery(url: string): string {
  return url.replace(/[?#].*/, '');
}

/** Keeps HTTP calls only: touch, click and console breadcrumbs quote the text on the screen. */
function scrubBreadcrumb({
  type,
  category,
  level,
  timestamp,
  data,
}: Breadcrumb): Breadcrumb | null {
  if (type !== 'http' || typeof data?.url !== 'string') return null;
  if (data.url.includes(TILE_PATH_PREFIX)) return null;
  const request = {
    method: data.method,
    url: removeQuery(data.url),
    status_code: data.status_code,
  };
  return { type, category, level, timestamp, data: request };
}

function scrubException({ value = '', stacktrace, ...exception }: Exception): Exception {
  const isSafeMessage = SAFE_MESSAGE_PATTERNS.some(pattern => pattern.test(value));
  // A browser attributes an error without a stack to the page's URL.
  const frames = stacktrace?.frames?.map(frame => ({
    ...frame,
    filename: frame.filename && removeQuery(frame.filename),
  }));
  return {
    ...exception,
    value: isSafeMessage ? value : REDACTED_MESSAGE,
    stacktrace: frames && { frames },
  };
}

function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: undefined,
    extra: undefined,
    request: undefined,
    user: event.user && { id: event.user.id },
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    // The native SDK adds its own breadcrumbs without calling `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb).filter(entry => entry !== null),
  };
}

/** Sentry options that keep users' text, tokens, addresses and positions out of crash reports. */
export const CRASH_REPORT_OPTIONS = {
  sendDefaultPii: false,
  beforeBreadcrumb: scrubBreadcrumb,
  beforeSend: scrubEvent,
};
