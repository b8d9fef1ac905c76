import { isAllowedPhotoUrl } from '../../../adapters/cataloguePhotos/photoHosts';
import type { RowSet } from '../../../db/repositories/import/sqlFragments';
import {
  listPhotoOrigins,
  listUnconvertibleCurrencies,
} from '../../../db/repositories/import/stagedHotels.repository';
import type { ImportContext } from './kind.types';

export async function listPhotoHostAdvice(
  { db, options }: ImportContext,
  rows: RowSet,
): Promise<string[]> {
  const origins = await listPhotoOrigins(db, rows);
  const blockedOrigins = origins.filter(url => !isAllowedPhotoUrl(url, options.photoHosts ?? []));
  const hosts = new Set(blockedOrigins.flatMap(origin => URL.parse(origin)?.host ?? []));
  if (hosts.size === 0) return [];
  return [`Photos stay hidden until PHOTO_HOSTS includes their hosts: ${[...hosts].join(',')}`];
}

export async function listCurrencyAdvice({ db }: ImportContext, rows: RowSet): Promise<string[]> {
  const currencies = await listUnconvertibleCurrencies(db, rows);
  if (currencies.length === 0) return [];
  return [
    `Prices in ${currencies.join(', ')} cannot be converted until "import exchange-rates" provides their rates.`,
  ];
}
