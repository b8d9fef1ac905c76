import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { App } from '../routes.types';

/** The names of the files under this path contain a hash of their content. */
const HASHED_FILES_PATH = '/assets/';

function setCacheControl(reply: FastifyReply): void {
  const isHashed = reply.request.url.startsWith(HASHED_FILES_PATH);
  reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

export async function registerStaticFileRoutes(app: App, webAppDirectory: string): Promise<void> {
  await app.register(async scope => {
    scope.addHook('onRoute', route => {
      route.config = { ...route.config, isAsset: true };
    });
    await scope.register(fastifyStatic, {
      root: webAppDirectory,
      wildcard: false,
      index: false,
      preCompressed: true,
      globIgnore: ['**/*.{br,gz}'],
      setHeaders: setCacheControl,
    });
  });
}
