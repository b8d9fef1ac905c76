import type { Deal } from '@nightpin/core';
import type { TFunction } from 'i18next';
import { formatDate } from './format.utils';

/** `endsAt` is exclusive, so a deal that ends at midnight ends on the day before. */
export function formatDealExpiry({ endsAt }: Deal, t: TFunction): string {
  return t('deals.ends', { date: formatDate(Date.parse(endsAt) - 1) });
}
