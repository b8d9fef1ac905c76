import { Socket } from 'node:net';
import type { PoolConfig } from 'pg';

const INACTIVITY_TIMEOUT_MS = 60_000;
/** Below `INACTIVITY_TIMEOUT_MS`, so that only connections in use can reach that timeout. */
const IDLE_TIMEOUT_MS = 45_000;

// pg's `query_timeout` would return an unresponsive connection to the pool instead of closing it.
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(INACTIVITY_TIMEOUT_MS, () => socket.destroy());
}

/** Sets timeouts on the client and on the server, so that both close a half-open connection. */
export function createServerPoolConfig(poolSize: number): PoolConfig {
  return {
    max: poolSize,
    stream: createSocket,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: INACTIVITY_TIMEOUT_MS,
  };
}
