import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { selectMatchCount } from '../../../store/explore/explore.selectors';
import { useAppSelector } from '../../../store/hooks';

export function MatchCount(): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(state => (state.results.result ? selectMatchCount(state) : null));
  return (
    <AppText variant="chip" color="muted" role="status" aria-live="polite">
      {count !== null && t('explore.hotelCount', { count })}
    </AppText>
  );
}
