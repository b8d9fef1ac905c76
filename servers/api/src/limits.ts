import { MINUTE_MS } from '@nightpin/core';

/** The limits of one API process. docs/operations.md lists them for operators. */

export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_HEADER_BYTES = 16 * 1024;
export const MAX_URL_LENGTH = 4096;
/** The total that unfinished uploads may hold in memory. */
export const MAX_INCOMING_UPLOAD_BYTES = 200 * 1024 * 1024;

export const HEADERS_TIMEOUT_MS = 15_000;
/** Long enough to upload a photo of the maximum size at 20 kB/s. */
export const REQUEST_BODY_TIMEOUT_MS = 10 * MINUTE_MS;
/** Closes a connection on which a request has made no progress. */
export const SOCKET_INACTIVITY_TIMEOUT_MS = 30_000;
export const SHUTDOWN_TIMEOUT_MS = 25_000;

/** One screen loads dozens of images and tiles for each API call. */
export const ASSET_RATE_LIMIT_MULTIPLIER = 10;
/** New requests are rejected while this many queries wait for a database connection. */
export const MAX_QUEUED_QUERIES = 1000;
