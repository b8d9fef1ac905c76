import { join } from 'node:path';
import { mergeConfig, type Plugin } from 'vite';
import webConfig from '../../apps/web/vite.config.ts';
import { metroSocketsPlugin } from '../server/metroSockets.plugin.ts';

/** Answers as a server without a basemap does. The map loads tiles itself, not through `Api`. */
const noBasemapPlugin: Plugin = {
  name: 'nightpin:no-basemap',
  configureServer({ middlewares }) {
    middlewares.use('/basemap', (_request, response) => response.writeHead(204).end());
  },
};

export default mergeConfig(webConfig, {
  root: import.meta.dirname,
  publicDir: join(import.meta.dirname, '../../apps/web/public'),
  plugins: [noBasemapPlugin, metroSocketsPlugin],
  // Its own origin keeps its stored favourites and session apart from those of `npm run dev`.
  server: { port: 3001 },
});
