import type { Deal } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDealCurrent } from '../../hooks/useIsDealCurrent';
import { Tag } from '../Tag';

export function DealTag({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const isDealCurrent = useIsDealCurrent();
  return (
    isDealCurrent(deal) && (
      <Tag tone="success" icon="deal" label={t('deals.discount', { percent: deal.discountPct })} />
    )
  );
}
