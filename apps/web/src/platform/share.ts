import type { ShareContent, ShareOutcome } from '@nightpin/shared';

/** Opens the browser's share sheet, or copies the link where there is none. */
export async function shareContent({ title, message, url }: ShareContent): Promise<ShareOutcome> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(`${message} ${url}`);
    return 'copied';
  }
  try {
    await navigator.share({ title, text: message, url });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}
