import type { Dependencies } from '../../dependencies';
import type { PagePreviewService } from '../../services/pagePreview.service';
import type { App } from '../routes.types';
import { registerAppLinkRoutes } from './appLink.routes';
import { registerPageRoutes } from './page.routes';
import { registerStaticFileRoutes } from './staticFile.routes';

export async function registerWebRoutes(
  app: App,
  pagePreviews: PagePreviewService,
  { settings, webAppDirectory }: Pick<Dependencies, 'settings' | 'webAppDirectory'>,
): Promise<void> {
  registerAppLinkRoutes(app, settings);
  if (webAppDirectory === null) return;
  await registerPageRoutes(app, { webAppDirectory, publicUrl: settings.PUBLIC_URL, pagePreviews });
  await registerStaticFileRoutes(app, webAppDirectory);
}
