import type { Suggestion } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/feedback/EmptyState';
import { KeyboardAvoidingScreen } from '../components/KeyboardAvoidingScreen';
import { DestinationPicker } from '../components/search/DestinationPicker';
import { useMapFrame } from '../hooks/useMapFrame';
import type { RootScreenProps } from '../navigation/navigation.types';
import { searchDestination } from '../store/explore/explore.thunks';
import { suggestionChosen } from '../store/explore/recentSearches.slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUserPosition } from '../store/location.slice';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { aspect } = useMapFrame();
  const userPosition = useAppSelector(selectUserPosition);
  const hasRecentSearches = useAppSelector(state => state.recentSearches.length > 0);

  function selectSuggestion(suggestion: Suggestion): void {
    dispatch(suggestionChosen(suggestion));
    void dispatch(searchDestination(suggestion, aspect));
    if (suggestion.kind === 'hotel') navigation.replace('Hotel', { id: suggestion.id });
    else navigation.goBack();
  }

  function openGuide(city: Suggestion): void {
    dispatch(suggestionChosen(city));
    navigation.replace('City', { id: city.id });
  }

  return (
    <KeyboardAvoidingScreen>
      <DestinationPicker
        autoFocus
        near={userPosition}
        label={t('search.placeholder')}
        onSelect={selectSuggestion}
        onOpenGuide={openGuide}
      >
        {!hasRecentSearches && (
          <EmptyState icon="country" title={t('search.whereTo')} hint={t('search.hint')} />
        )}
      </DestinationPicker>
    </KeyboardAvoidingScreen>
  );
}
