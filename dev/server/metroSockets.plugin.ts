import type { Plugin } from 'vite';
import { WebSocketServer } from 'ws';

const METRO_SOCKET_PATHS = ['/hot', '/message'];

/** Expo's development code connects to Metro's sockets. Unanswered, they time out with a console error. */
export const metroSocketsPlugin: Plugin = {
  name: 'nightpin:metro-sockets',
  configureServer({ httpServer }) {
    const socketServer = new WebSocketServer({ noServer: true });
    httpServer?.on('upgrade', (request, socket, head) => {
      if (!METRO_SOCKET_PATHS.includes(request.url)) return;
      socketServer.handleUpgrade(request, socket, head, client =>
        client.on('error', console.error),
      );
    });
  },
};
