import { checkTextLength, type TextField } from '@nightpin/core';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../utils/format.utils';

/** The message for text whose length `field` does not allow, else null. */
export function useTextError(field: TextField, text: string): string | null {
  const { t } = useTranslation();
  const violation = checkTextLength(field, text);
  if (violation === null) return null;
  if (violation.kind === 'tooShort' && violation.limit === 1) return t('text.required');
  return t(`text.${violation.kind}`, { limit: formatNumber(violation.limit) });
}
