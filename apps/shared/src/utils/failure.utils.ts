import type { TFunction } from 'i18next';

export interface Failure {
  code?: string;
  message?: string;
}

/** The server's own message, or ours when there was no reply. */
export function describeFailure({ code, message }: Failure, t: TFunction): string {
  if (code === 'offline') return t('errors.offline');
  if (code === 'timeout') return t('errors.timeout');
  return code && message ? message : t('errors.unexpected');
}
