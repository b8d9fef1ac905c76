import pg from 'pg';

/**
 * SQLSTATE classes and codes that a retry or the operator can resolve: connection (08), read-only
 * server (25006), login (28), missing database (3D), deadlock (40), resources (53), connections
 * disabled (55000) and shutdown (57).
 */
const TRANSIENT_SQLSTATE = /^(08|25006|28|3D|40|53|55000|57)/;

const CONNECT_SYSCALLS = ['connect', 'getaddrinfo'];
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

/** `pg` and its pool give these errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall = '', message } = error;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(code);
  return (
    CONNECT_SYSCALLS.includes(syscall) ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE.test(message)
  );
}
