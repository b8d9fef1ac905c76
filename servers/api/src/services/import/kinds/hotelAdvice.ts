import { isAllowedPhotoUrl } from '../../../adapters/cataloguePhotos/photoHosts';
import {
  listStagedPhotoOrigins,
  listUnconvertibleCurrencies,
} from '../../../db/repositories/import/stagedHotels.repository';
import type { ImportContext } from './kind.types';

export async function listPhotoHostAdvice({ db, options }: ImportContext): Promise<string[]> {
  const origins = await listStagedPhotoOrigins(db);
  const blockedOrigins = origins.filter(url => !isAllowedPhotoUrl(url, options.photoHosts ?? []));
  const hosts = new Set(blockedOrigins.flatMap(origin => URL.parse(origin)?.host ?? []));
  if (hosts.size === 0) return [];
  return [`Photos stay hidden until PHOTO_HOSTS includes their hosts: ${[...hosts].join(',')}`];
}

export async function listCurrencyAdvice({ db }: ImportContext): Promise<string[]> {
  const currencies = await listUnconvertibleCurrencies(db);
  if (currencies.length === 0) return [];
  return [
    `Prices in ${currencies.join(', ')} cannot be converted until "import exchange-rates" provides their rates.`,
  ];
}
