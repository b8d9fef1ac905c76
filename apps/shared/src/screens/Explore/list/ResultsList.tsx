import type { HotelSummary } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { HotelRow } from '../../../components/hotel/HotelRow';
import { Row } from '../../../components/Row';
import { RowList } from '../../../components/RowList';
import { Screen } from '../../../components/Screen';
import { RADIUS, SPACING } from '../../../constants/layout.constants';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { selectMatchingHotels } from '../../../store/explore/explore.selectors';
import { repeatSearch } from '../../../store/explore/explore.thunks';
import { selectHotelFilter } from '../../../store/explore/filter.slice';
import { selectionChanged } from '../../../store/explore/selection.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SearchBar } from '../SearchBar';
import { ResultsEmptyState } from './ResultsEmptyState';
import { ResultsFooter } from './ResultsFooter';
import { ResultsHeader } from './ResultsHeader';

const PRICE_DEBOUNCE_MS = 250;

const ResultRows = memo(function ResultRows({ hotels }: { hotels: HotelSummary[] }) {
  const dispatch = useAppDispatch();
  const origin = useAppSelector(state => state.results.result?.distanceOrigin);
  const list = useRef<FlashListRef<HotelSummary>>(null);

  // Each search has its own origin object, so this scrolls to the top after every search.
  useEffect(() => list.current?.scrollToTop(), [origin]);

  const highlightPin = useCallback(
    (hoveredHotelId: string | null) => dispatch(selectionChanged({ hoveredHotelId })),
    [dispatch],
  );
  const renderRow = useCallback<ListRenderItem<HotelSummary>>(
    ({ item }) => <HotelRow hotel={item} origin={origin} onHoverChange={highlightPin} />,
    [highlightPin, origin],
  );

  // With a `keyExtractor`, a new order would move the rows but leave their views in the old order.
  return (
    <RowList
      ref={list}
      data={hotels}
      renderItem={renderRow}
      onRefresh={() => dispatch(repeatSearch())}
      ListHeaderComponent={ResultsHeader}
      ListEmptyComponent={ResultsEmptyState}
      ListFooterComponent={ResultsFooter}
    />
  );
});

/** Rows wait for a pause in a slider drag, so that the thumb and the pins do not wait for them. */
function FilteredRows(): ReactNode {
  const currentFilter = useAppSelector(selectHotelFilter);
  const { stars } = currentFilter;
  const priceMin = useDebouncedValue(currentFilter.priceMin, PRICE_DEBOUNCE_MS);
  const priceMax = useDebouncedValue(currentFilter.priceMax, PRICE_DEBOUNCE_MS);
  const filter = useMemo(() => ({ priceMin, priceMax, stars }), [priceMin, priceMax, stars]);
  const hotels = useAppSelector(state => selectMatchingHotels(state, filter));
  return <ResultRows hotels={useDeferredValue(hotels)} />;
}

/** The same results as the map, as rows under the search bar and the filters. */
export const ResultsList = memo(function ResultsList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();

  return (
    <Column fills style={{ paddingTop: insets.top }}>
      <Row style={styles.searchRow}>
        <SearchBar />
        {!isWide && (
          <Button
            variant="outlined"
            icon="map"
            hasFixedTextSize
            label={t('explore.map')}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Explore',
                params: { screen: 'Map', pop: true },
              })
            }
            style={styles.mapButton}
          />
        )}
      </Row>
      <Screen>
        <FilteredRows />
      </Screen>
    </Column>
  );
});

const styles = StyleSheet.create({
  searchRow: { padding: SPACING.md, paddingBottom: SPACING.sm },
  mapButton: { borderRadius: RADIUS.round },
});
