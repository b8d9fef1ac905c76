import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import { PAGE_PATHS } from '../../packages/core/src/pages.ts';
import { buildChecksPlugin } from './plugins/buildChecks.plugin.ts';
import { placeLabelsPlugin } from './plugins/placeLabels.plugin.ts';
import { workletsPlugin } from './plugins/worklets.plugin.ts';

const PAGE_PATTERNS = Object.values(PAGE_PATHS).map(
  path => new RegExp(`^${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
);

export default defineConfig({
  root: import.meta.dirname,
  envPrefix: 'SENTRY_DSN',
  // Drops Expo's server-side branches. Their `eval` calls would stop the minifier from renaming.
  define: { 'typeof window': JSON.stringify('object') },
  plugins: [
    rnw(),
    workletsPlugin(),
    buildChecksPlugin(),
    placeLabelsPlugin(),
    VitePWA({
      injectRegister: false,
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
    compression({ logLevel: 'silent' }),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin()] } },
  build: {
    // The server's content policy allows no inlined fonts.
    assetsInlineLimit: 0,
    // About 450 kB with gzip, the budget for the script that the first pins need.
    chunkSizeWarningLimit: 1450,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
