import type { ImageWidth } from '@nightpin/core';
import escapeHtml from 'escape-html';
import type { PagePreview } from '../../services/pagePreview.service';

const PREVIEW_IMAGE_WIDTH: ImageWidth = 1280;
const APP_ICON_PATH = '/icon-512.png';

/** Replaces the `<title>` of `html` with the preview's title and its Open Graph tags. */
export function insertPreviewTags(html: string, preview: PagePreview, pageUrl: URL): string {
  const { title, description, imagePath } = preview;
  const imageUrl = new URL(
    imagePath ? `${imagePath}?width=${PREVIEW_IMAGE_WIDTH}` : APP_ICON_PATH,
    pageUrl,
  );
  const properties = {
    'og:type': 'website',
    'og:site_name': 'Nightpin',
    'og:url': pageUrl.href,
    'og:title': title,
    'og:description': description,
    'og:image': imageUrl.href,
    'twitter:card': imagePath ? 'summary_large_image' : 'summary',
  };
  const tags = [
    `<title>${escapeHtml(title)} · Nightpin</title>`,
    ...Object.entries(properties).map(
      ([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}" />`,
    ),
  ];
  // A replacer function, because a replacement string would expand `$&` in a name.
  return html.replace(/<title>.*?<\/title>/s, () => tags.join('\n'));
}
