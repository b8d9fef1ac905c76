import type { ShareContent, ShareOutcome } from '@nightpin/shared/platform/platform.types';
import Share from 'react-native-share';

export async function shareContent({ title, message, url }: ShareContent): Promise<ShareOutcome> {
  const result = await Share.open({ title, subject: title, message, url, failOnCancel: false });
  return result.success ? 'shared' : 'cancelled';
}
