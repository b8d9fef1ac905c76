import { areFiltersEqual, SORT_ORDERS } from '@nightpin/core';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../constants/layout.constants';
import { selectListedHotels, selectMatchCount } from '../../../store/explore/explore.selectors';
import { repeatSearch } from '../../../store/explore/explore.thunks';
import {
  filterChanged,
  selectHotelFilter,
  selectSortOrder,
} from '../../../store/explore/filter.slice';
import {
  selectDestination,
  selectResult,
  selectSearchedFilter,
} from '../../../store/explore/results.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppState } from '../../../store/store.types';
import { PriceFilter } from '../filters/PriceFilter';
import { StarFilter } from '../filters/StarFilter';
import { SearchErrorNotice } from '../SearchErrorNotice';

/** Renders with the deferred rows. A note that came first would push their skeleton down. */
function useDeferredSelector<Value>(selector: (state: AppState) => Value): Value {
  return useDeferredValue(useAppSelector(selector));
}

function SortChips(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedOrder = useAppSelector(selectSortOrder);
  return (
    <Row wraps role="group" aria-label={t('sort.label')}>
      <AppText variant="chip" color="muted">
        {t('sort.label')}
      </AppText>
      {SORT_ORDERS.map(order => (
        <Chip
          key={order}
          label={t(`sort.${order}`)}
          isSelected={order === selectedOrder}
          onPress={() => dispatch(filterChanged({ sort: order }))}
        />
      ))}
    </Row>
  );
}

function DistanceNote(): ReactNode {
  const { t } = useTranslation();
  const result = useDeferredSelector(selectResult);
  const destination = useDeferredSelector(selectDestination);
  if (result === null || result.total === 0) return null;
  const { kind } = result.distanceOrigin;
  return (
    <AppText variant="caption" color="muted">
      {kind === 'centre' && destination?.kind === 'place'
        ? t('explore.distanceFrom.place', { name: destination.name })
        : t(`explore.distanceFrom.${kind}`)}
    </AppText>
  );
}

/** With clusters, the rows are only the top of each order under the filter that was searched. */
function UnlistedHotelsNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listedCount = useDeferredSelector(selectListedHotels).length;
  const matchCount = useDeferredSelector(selectMatchCount);
  const isSearchedFilter = useDeferredSelector(state =>
    areFiltersEqual(selectHotelFilter(state), selectSearchedFilter(state)),
  );
  if (matchCount <= listedCount) return null;
  return isSearchedFilter ? (
    <Notice
      tone="accent"
      icon="zoomIn"
      message={`${t('explore.showing', { listedCount, matchCount })} ${t('explore.zoomIn')}.`}
    />
  ) : (
    <Notice
      tone="accent"
      icon="search"
      message={t('explore.moreMatch', { count: matchCount - listedCount })}
      action={{ label: t('explore.searchThisArea'), onPress: () => dispatch(repeatSearch()) }}
    />
  );
}

export const ResultsHeader = memo(function ResultsHeader() {
  return (
    <>
      <View style={styles.filters}>
        <PriceFilter />
        <StarFilter />
      </View>
      <Divider />
      <View style={styles.summary}>
        <SortChips />
        <SearchErrorNotice />
        <UnlistedHotelsNotice />
        <DistanceNote />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
