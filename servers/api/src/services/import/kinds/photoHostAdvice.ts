import { isAllowedPhotoUrl } from '../../../adapters/cataloguePhotos/photoHosts';

interface PhotoHostCollector {
  addUrl: (url: string) => void;
  listAdvice: (allowedHosts: readonly string[]) => string[];
}

const MAX_ORIGIN_COUNT = 100;
const ORIGIN = /^[^/]+\/\/[^/]+\/?/;

/** Collects the hosts while rows stream past, which saves a query over millions of URLs. */
export function createPhotoHostCollector(): PhotoHostCollector {
  const origins = new Set<string>();
  let lastOrigin: string | undefined;

  return {
    addUrl(url) {
      if (lastOrigin?.endsWith('/') && url.startsWith(lastOrigin)) return;
      lastOrigin = ORIGIN.exec(url)?.[0];
      if (lastOrigin && origins.size < MAX_ORIGIN_COUNT) origins.add(lastOrigin);
    },
    listAdvice(allowedHosts) {
      const blockedOrigins = [...origins].filter(url => !isAllowedPhotoUrl(url, allowedHosts));
      const hosts = new Set(blockedOrigins.flatMap(origin => URL.parse(origin)?.host ?? []));
      if (hosts.size === 0) return [];
      return [`Photos stay hidden until PHOTO_HOSTS includes their hosts: ${[...hosts].join(',')}`];
    },
  };
}
