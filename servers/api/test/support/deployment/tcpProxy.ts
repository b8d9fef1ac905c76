import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

function ignoreError() {}

/** A loopback proxy to `upstream` (options of `net.connect`) that injects network faults. */
export async function startTcpProxy(upstream) {
  const clientSockets = new Set();
  const forwardConnection = socket =>
    pipeline(socket, connect({ ...upstream, noDelay: true }), socket, ignoreError);
  let handleConnection = forwardConnection;

  const server = createServer({ noDelay: true }, socket => {
    clientSockets.add(socket);
    socket.on('error', ignoreError).on('close', () => clientSockets.delete(socket));
    handleConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Drops the open connections, and passes later ones to `handler`. */
  function replaceHandler(handler) {
    handleConnection = handler;
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    port: server.address().port,
    cutConnections: () => replaceHandler(socket => socket.destroy()),
    stallConnections: () => replaceHandler(socket => socket.resume()),
    restoreConnections: () => replaceHandler(forwardConnection),
    countConnections: () => clientSockets.size,
    close() {
      server.close();
      for (const socket of clientSockets) socket.destroy();
    },
  };
}
