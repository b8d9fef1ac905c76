import type { HotelDetail } from '@nightpin/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ScreenLoadState } from '../../components/feedback/ScreenLoadState';
import { createHotelMarker, sortPricedFirst } from '../../components/map/markers';
import { PinMap } from '../../components/map/PinMap';
import { Screen } from '../../components/Screen';
import { PANE_WIDTH, SPACING } from '../../constants/layout.constants';
import { useSidePane } from '../../contexts/SidePaneContext';
import { useInitialSideArea } from '../../hooks/useInitialSideArea';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { useAppSelector } from '../../store/hooks';
import { useListHotelDetailsQuery } from '../../store/queries/catalogue.queries';
import { selectCurrency } from '../../store/settings.slice';
import { MAX_COMPARED_HOTELS } from './ComparePicker';
import { ComparisonTable } from './ComparisonTable';

/** The table takes the larger of the two panes, and the map the other. */
function Comparison({ hotels }: { hotels: HotelDetail[] }): ReactNode {
  const isSidePaneLarger = useWindowDimensions().width > 2 * PANE_WIDTH;
  const table = useMemo(() => <ComparisonTable hotels={hotels} />, [hotels]);
  const map = useMemo(
    () => <PinMap pinScreen="Hotel" markers={sortPricedFirst(hotels).map(createHotelMarker)} />,
    [hotels],
  );
  useSidePane(isSidePaneLarger ? table : map);
  return isSidePaneLarger ? <Column fills>{map}</Column> : table;
}

export function CompareScreen({ route, navigation }: RootScreenProps<'Compare'>): ReactNode {
  const { t } = useTranslation();
  const ids = [...new Set(String(route.params?.ids).match(/\d+/g))].slice(0, MAX_COMPARED_HOTELS);
  const {
    currentData: hotels,
    error,
    refetch,
  } = useListHotelDetailsQuery({ ids, currency: useAppSelector(selectCurrency) });
  useInitialSideArea(ids.length === 0);

  function renderContent(): ReactNode {
    if (ids.length === 0) {
      return (
        <ScrollView>
          <EmptyState icon="compare" title={t('compare.pick')} hint={t('compare.pickHint')}>
            <Button
              variant="outlined"
              icon="heartOutline"
              label={t('favourites.title')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Favourites' })}
            />
          </EmptyState>
        </ScrollView>
      );
    }
    if (hotels === undefined) return <ScreenLoadState error={error} onRetry={refetch} />;
    const missingCount = ids.length - hotels.length;
    return (
      <>
        {missingCount > 0 && (
          <Notice
            message={t('compare.missing', { count: missingCount })}
            action={{ label: t('common.retry'), onPress: refetch }}
            style={styles.notice}
          />
        )}
        <Comparison hotels={hotels} />
      </>
    );
  }

  return <Screen>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
