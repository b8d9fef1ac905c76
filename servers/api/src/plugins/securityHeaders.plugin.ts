import helmet from 'helmet';
import type { Settings } from '../config/settings';
import type { App } from '../routes/routes.types';

/** No CORS headers are sent: the web app shares the API's origin, and phones need none. */
export function registerSecurityHeaders(
  app: App,
  { PUBLIC_URL, SENTRY_DSN }: Pick<Settings, 'PUBLIC_URL' | 'SENTRY_DSN'>,
): void {
  const isHttps = PUBLIC_URL.startsWith('https:');
  const sentryOrigins = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  // A picked photo is previewed, resized and read back through blob: and data: URLs.
  const localSources = ["'self'", 'blob:', 'data:'];

  // Built once: @fastify/helmet would parse these options again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web and Reanimated create their style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: localSources,
        connectSrc: [...localSources, ...sentryOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    xFrameOptions: { action: 'deny' },
    // Browsers honour these three only on secure origins.
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });

  app.addHook('onRequest', (request, reply, done) => {
    // Replies may be personal, so a route has to opt in to caching.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
