import { DEFAULT_FILTER } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { selectListedHotels, selectResultStatus } from '../../../store/explore/explore.selectors';
import { filterChanged } from '../../../store/explore/filter.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function ResultsEmptyState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectResultStatus);
  const hasRows = useAppSelector(state => selectListedHotels(state).length > 0);
  const searchError = useAppSelector(state => state.map.searchError);

  switch (status) {
    case 'none':
      if (searchError === null) return <SkeletonRows />;
      // `SearchErrorNotice` explains every other failure.
      return (
        searchError.code === 'offline' && (
          <EmptyState
            icon="offline"
            title={t('explore.nothingSaved')}
            hint={t('explore.nothingSavedHint')}
          />
        )
      );
    case 'noHotels':
      return (
        <EmptyState icon="hotel" title={t('explore.noHotels')} hint={t('explore.noHotelsHint')}>
          <Button
            icon="search"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      );
    case 'noMatches':
      return (
        <EmptyState icon="search" title={t('explore.noMatches')} hint={t('explore.noMatchesHint')}>
          <Button
            label={t('filter.clear')}
            onPress={() => dispatch(filterChanged(DEFAULT_FILTER))}
          />
        </EmptyState>
      );
    default:
      // Rows are rendered after the pins.
      return hasRows && <SkeletonRows />;
  }
}
