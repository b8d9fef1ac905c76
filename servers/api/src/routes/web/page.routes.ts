import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError, getTargetPagePath, PAGE_PATHS, TARGET_TYPES } from '@nightpin/core';
import { IdParamsSchema } from '@nightpin/core/schemas';
import type { FastifyReply } from 'fastify';
import { OperatorError } from '../../operatorError';
import type { PagePreviewService } from '../../services/pagePreview.service';
import type { App } from '../routes.types';
import { insertPreviewTags } from './previewTags';

interface PageRoutesOptions {
  webAppDirectory: string;
  publicUrl: string;
  pagePreviews: PagePreviewService;
}

const PATHS_WITH_PREVIEW: string[] = TARGET_TYPES.map(targetType => PAGE_PATHS[targetType]);

async function readIndexHtml(webAppDirectory: string): Promise<string> {
  const path = join(webAppDirectory, 'index.html');
  try {
    return await readFile(path, 'utf8');
  } catch {
    throw new OperatorError(`Cannot read ${path}. Run "npm run build", or correct WEB_APP_DIR.`);
  }
}

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);
}

export async function registerPageRoutes(
  app: App,
  { webAppDirectory, publicUrl, pagePreviews }: PageRoutesOptions,
): Promise<void> {
  const indexHtml = await readIndexHtml(webAppDirectory);

  for (const path of Object.values(PAGE_PATHS)) {
    if (PATHS_WITH_PREVIEW.includes(path)) continue;
    app.get(path, { schema: { hide: true } }, (_request, reply) => sendPage(reply, indexHtml));
  }

  // Without a preview the page still opens, and the app shows its own error state.
  const options = { schema: { hide: true, params: IdParamsSchema }, attachValidation: true };
  for (const targetType of TARGET_TYPES) {
    app.get(PAGE_PATHS[targetType], options, async (request, reply) => {
      if (request.validationError) return sendPage(reply.status(404), indexHtml);
      const target = { targetType, targetId: request.params.id };
      try {
        const preview = await pagePreviews.getPreview(target);
        const pageUrl = new URL(getTargetPagePath(target), publicUrl);
        return sendPage(reply, insertPreviewTags(indexHtml, preview, pageUrl));
      } catch (error) {
        if (error instanceof ApiError && error.code === 'not_found') reply.status(404);
        else request.log.error({ err: error }, 'reading the page preview failed');
        return sendPage(reply, indexHtml);
      }
    });
  }
}
