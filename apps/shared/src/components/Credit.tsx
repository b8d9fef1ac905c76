import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function Credit({ text }: { text: string | null }): ReactNode {
  const { t } = useTranslation();
  return text ? (
    <AppText variant="caption" color="muted">
      {t('common.credit', { text })}
    </AppText>
  ) : null;
}
