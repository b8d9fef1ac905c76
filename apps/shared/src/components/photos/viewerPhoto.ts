import type { Photo } from '@nightpin/core';
import type { TFunction } from 'i18next';

export interface ViewerPhoto {
  mediaPath: string;
  description: string;
  caption?: string;
  /** A hidden photo is served only with its author's or a moderator's token. */
  isPrivate?: boolean;
}

export function toViewerPhoto({ url, caption, author, status }: Photo, t: TFunction): ViewerPhoto {
  const byline = t('photo.by', { name: author.displayName });
  const description = caption ? `${caption} · ${byline}` : byline;
  return { mediaPath: url, description, caption: description, isPrivate: status === 'hidden' };
}
