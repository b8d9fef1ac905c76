import { DEFAULT_FILTER } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice, type NoticeProps } from '../../../components/feedback/Notice';
import { OfflineBanner } from '../../../components/feedback/OfflineBanner';
import {
  FLOATING_SHADOW,
  MAP_CARD_MAX_WIDTH,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../../constants/layout.constants';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useMapFrame } from '../../../hooks/useMapFrame';
import { type ResultStatus, selectResultStatus } from '../../../store/explore/explore.selectors';
import { repeatSearch } from '../../../store/explore/explore.thunks';
import { filterChanged } from '../../../store/explore/filter.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SearchErrorNotice } from '../SearchErrorNotice';
import { WholeAreaButton } from '../WholeAreaButton';
import { CatalogueCredit } from './CatalogueCredit';

/** What floats at the top of the map: "Search this area", or what to know about the results. */
export function MapNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const { hasFilterCard } = useMapFrame();
  const status = useAppSelector(selectResultStatus);
  const hasUserMoved = useAppSelector(state => state.map.hasUserMoved);

  const notices: Partial<Record<ResultStatus, NoticeProps>> = {
    noHotels: {
      icon: 'search',
      message: t('explore.noHotels'),
      action: { label: t('search.title'), onPress: () => navigation.navigate('Search') },
    },
    noMatches: {
      icon: 'search',
      message: t('explore.noMatches'),
      action: { label: t('filter.clear'), onPress: () => dispatch(filterChanged(DEFAULT_FILTER)) },
    },
    clustered: { icon: 'zoomIn', message: t('explore.zoomIn') },
  };
  const notice = notices[status];

  return (
    <View style={[styles.notices, isWide && styles.besideZoomButtons]}>
      {!hasFilterCard && <CatalogueCredit floats />}
      {!isWide && <OfflineBanner style={styles.floating} />}
      {hasUserMoved ? (
        <Button
          variant="floating"
          icon="refresh"
          label={t('explore.searchThisArea')}
          onPress={() => dispatch(repeatSearch())}
        />
      ) : (
        <>
          <SearchErrorNotice style={[styles.floating, styles.withAction]} />
          {notice && (
            <Notice
              tone="accent"
              style={[styles.floating, notice.action && styles.withAction]}
              {...notice}
            />
          )}
          <WholeAreaButton variant="floating" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { flex: 1, alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  besideZoomButtons: { paddingHorizontal: MIN_TOUCH_SIZE + SPACING.sm },
  withAction: { width: '100%', maxWidth: MAP_CARD_MAX_WIDTH },
  floating: { boxShadow: FLOATING_SHADOW },
});
