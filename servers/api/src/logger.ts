import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './config/settings';

/** Properties that Node, pg, nodemailer and the S3 client fill with identifiers, never with data. */
const IDENTIFIER_PROPERTIES = ['code', 'syscall', 'table', 'constraint', 'command', 'responseCode'];

/** Batches lines, because a write for each request costs a tenth of a search. Exit flushes them. */
const BUFFERED_OUTPUT = { minLength: 4096, periodicFlush: 100 };

const STACK_FRAME = /^ {4}at /;

/**
 * Omits `message` and every unlisted property: PostgreSQL quotes values in its errors, mail servers
 * quote recipients, and routers quote positions.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const identifiers = Object.entries(error).filter(([key]) => IDENTIFIER_PROPERTIES.includes(key));
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    ...Object.fromEntries(identifiers),
    stack: stackLines.filter(line => STACK_FRAME.test(line)).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Synchronous, because an asynchronous stream retries its last write forever on a closed pipe. */
function openStandardOutput(): DestinationStream {
  const output = pino.destination({ ...BUFFERED_OUTPUT, sync: true });
  process.once('exit', () => output.flush());
  return output;
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination: DestinationStream = openStandardOutput(),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
