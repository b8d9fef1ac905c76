import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import { PAGE_PATHS } from '../../packages/core/src/pages.ts';
import { placeLabelsPlugin } from './plugins/placeLabels.plugin.ts';
import {
  prebundledWorkletsPlugin,
  WORKLETS_BABEL_OPTIONS,
} from './plugins/prebundledWorklets.plugin.ts';

const PAGE_PATTERNS = Object.values(PAGE_PATHS).map(
  path => new RegExp(`^${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
);

export default defineConfig({
  root: import.meta.dirname,
  envPrefix: 'SENTRY_DSN',
  plugins: [
    rnw({ babel: WORKLETS_BABEL_OPTIONS }),
    placeLabelsPlugin(),
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: 'Nightpin',
        short_name: 'Nightpin',
        description: 'Find your hotel on the map',
        theme_color: '#0066d6',
        icons: [192, 512].map(size => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
          purpose: 'any maskable',
        })),
      },
      workbox: {
        clientsClaim: true,
        globPatterns: ['**/*.{html,js,css,json,woff2,svg,png}'],
        navigateFallbackAllowlist: PAGE_PATTERNS,
        runtimeCaching: [
          {
            urlPattern: /\/media\/hotels\//,
            handler: 'CacheFirst',
            options: { cacheName: 'hotel-photos', expiration: { maxEntries: 600 } },
          },
        ],
      },
    }),
    compression(),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [prebundledWorkletsPlugin()] } },
  // The server's content policy allows no inlined fonts.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1600 },
});
