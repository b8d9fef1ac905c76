import type { Deal } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDealCurrent } from '../../hooks/useIsDealCurrent';
import { getDealRateLabel } from '../../utils/price.utils';
import { Tag } from '../Tag';

/** A current deal with its own rate, because the price beside it is the regular one. */
export function DealTag({ deal, currency }: { deal: Deal; currency: string | null }): ReactNode {
  const { t } = useTranslation();
  const isDealCurrent = useIsDealCurrent();
  const rate = getDealRateLabel(deal, currency);
  const values = { percent: deal.discountPct, price: rate?.comparable ?? rate?.original };
  return (
    isDealCurrent(deal) && (
      <Tag
        tone="success"
        icon="deal"
        label={t(rate ? 'deals.discountedRate' : 'deals.discount', values)}
      />
    )
  );
}
