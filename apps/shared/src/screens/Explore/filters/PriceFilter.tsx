import { PRICE_LIMIT, PRICE_STOPS } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { useScreenWidth } from '../../../hooks/useScreenWidth';
import { useTextScale } from '../../../hooks/useTextScale';
import { filterChanged } from '../../../store/explore/filter.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { formatMoney } from '../../../utils/format.utils';
import { CurrencyButton } from './CurrencyButton';
import { MatchCount } from './MatchCount';
import { PriceHistogram } from './PriceHistogram';
import { type IndexRange, RangeSlider } from './RangeSlider';

/** On a narrower screen, "a night" would push the number of matches to a second line. */
const MIN_WIDTH_FOR_UNIT = 375;
/** Below this the range always has its own line, so that the slider stays still as the figures change. */
const MIN_WIDTH_FOR_ONE_LINE = 320;

function getStopPrice(index: number): number {
  return PRICE_STOPS[index] ?? PRICE_LIMIT;
}

export function PriceFilter(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const priceMin = useAppSelector(state => state.filter.priceMin);
  const priceMax = useAppSelector(state => state.filter.priceMax);
  // Saved results keep the currency in which they were loaded.
  const currency = useAppSelector(
    state => state.results.result?.currency ?? state.settings.currency,
  );
  const unscaledWidth = useScreenWidth() / useTextScale();
  const range = { low: PRICE_STOPS.indexOf(priceMin), high: PRICE_STOPS.indexOf(priceMax) };

  function describeStop(index: number): string {
    const price = formatMoney(getStopPrice(index), currency);
    return getStopPrice(index) === PRICE_LIMIT ? t('filter.andAbove', { price }) : price;
  }

  function changeRange({ low, high }: IndexRange): void {
    dispatch(filterChanged({ priceMin: getStopPrice(low), priceMax: getStopPrice(high) }));
  }

  return (
    <Column>
      <Row wraps>
        <AppText variant="label" style={unscaledWidth < MIN_WIDTH_FOR_ONE_LINE && styles.fullLine}>
          {`${describeStop(range.low)} – ${describeStop(range.high)} `}
          {unscaledWidth >= MIN_WIDTH_FOR_UNIT && (
            <AppText variant="meta" color="muted">
              {t('hotel.perNight')}
            </AppText>
          )}
        </AppText>
        <CurrencyButton />
        <MatchCount />
      </Row>
      <RangeSlider
        range={range}
        lastIndex={PRICE_STOPS.length - 1}
        labels={{ low: t('filter.lowestPrice'), high: t('filter.highestPrice') }}
        describeIndex={describeStop}
        onChange={changeRange}
      >
        <PriceHistogram range={range} />
      </RangeSlider>
    </Column>
  );
}

const styles = StyleSheet.create({ fullLine: { width: '100%' } });
