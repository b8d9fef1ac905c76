import { fileURLToPath } from 'node:url';
import { OperatorError } from '@nightpin/api/operatorError';
import { createServer, type ProxyOptions, type ViteDevServer } from 'vite';
import { metroSocketsPlugin } from './metroSockets.plugin';
import type { DevApi } from './startDevApi';

const WEB_APP_ROOT = fileURLToPath(new URL('../../apps/web', import.meta.url));

/** Forwards every request for which the API has a route, so that the browser sees one origin. */
function createApiProxy(api: DevApi): ProxyOptions {
  return {
    target: api.url,
    bypass: ({ method = 'GET', url = '/' }) =>
      api.app.findRoute({ method, url }) ? undefined : url,
  };
}

/** Starts Vite with the web app's own configuration. */
export async function startWebServer(api: DevApi, port: number): Promise<ViteDevServer> {
  const server = await createServer({
    root: WEB_APP_ROOT,
    clearScreen: false,
    plugins: [metroSocketsPlugin],
    server: { port, strictPort: true, proxy: { '/': createApiProxy(api) } },
  });
  try {
    return await server.listen();
  } catch (error) {
    throw new OperatorError(`The web app cannot start: ${(error as Error).message}.`);
  }
}
