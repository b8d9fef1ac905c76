import type { Position, Suggestion, SuggestionKind } from '@nightpin/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListSuggestionsQuery } from '../../store/queries/catalogue.queries';
import { Column } from '../Column';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SuggestionRow } from './SuggestionRow';

const TYPING_DELAY_MS = 80;

interface DestinationPickerProps {
  label: string;
  onSelect: (suggestion: Suggestion) => void;
  /** Adds a guide button to each city. */
  onOpenGuide?: (city: Suggestion) => void;
  kind?: SuggestionKind;
  /** Breaks ties between equally good matches. */
  near?: Position | null;
  autoFocus?: boolean;
  /** Shown above the recent searches until the user types. */
  children?: ReactNode;
}

/** A search field with suggestions as one types, and recent searches before. */
export function DestinationPicker({
  label,
  onSelect,
  onOpenGuide,
  kind,
  near,
  autoFocus,
  children,
}: DestinationPickerProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [text, setText] = useState('');
  const [submission, setSubmission] = useState<{ query: string } | null>(null);
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const { data, currentData, error, isFetching, refetch } = useListSuggestionsQuery(
    query === ''
      ? skipToken
      : { query, kind, near: near ? { lat: near.lat, lng: near.lng } : undefined },
  );

  // The search key chooses the best match for exactly the typed text, whenever that arrives.
  const bestMatch = submission?.query === query ? currentData?.[0] : undefined;
  const hasBestMatch = bestMatch !== undefined;
  const selectBestMatch = useEffectEvent(() => bestMatch && onSelect(bestMatch));
  useEffect(() => {
    if (hasBestMatch) selectBestMatch();
  }, [hasBestMatch, submission]);

  function changeText(newText: string): void {
    setText(newText);
    setSubmission(null);
  }

  function renderRow(suggestion: Suggestion): ReactNode {
    return (
      <SuggestionRow
        key={`${suggestion.kind}/${suggestion.id}`}
        suggestion={suggestion}
        onSelect={onSelect}
        onOpenGuide={onOpenGuide}
      />
    );
  }

  function renderSuggestions(): ReactNode {
    if (error) return <ErrorState failure={error} onRetry={refetch} />;
    if (data?.length === 0) {
      return (
        <EmptyState icon="search" title={t('search.noMatches')} hint={t('search.noMatchesHint')} />
      );
    }
    return data?.map(renderRow);
  }

  return (
    <Column fills>
      <SearchField
        label={label}
        value={text}
        isBusy={isFetching}
        autoFocus={autoFocus}
        onChangeText={changeText}
        onSubmit={() => setSubmission({ query: text.trim() })}
      />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      >
        {query === '' && children}
        {query === '' ? <RecentSearches kind={kind} renderRow={renderRow} /> : renderSuggestions()}
      </ScrollView>
    </Column>
  );
}
