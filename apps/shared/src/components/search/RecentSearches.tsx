import type { Suggestion, SuggestionKind } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { recentSearchesCleared } from '../../store/explore/recentSearches.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';

interface RecentSearchesProps {
  kind: SuggestionKind | undefined;
  renderRow: (suggestion: Suggestion) => ReactNode;
}

export function RecentSearches({ kind, renderRow }: RecentSearchesProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const searches = useAppSelector(state => state.recentSearches).filter(
    search => kind === undefined || search.kind === kind,
  );
  if (searches.length === 0) return null;
  return (
    <>
      <Row spreads style={styles.heading}>
        <AppText variant="label" color="muted" headingLevel={2}>
          {t('search.recent')}
        </AppText>
        <Button
          variant="plain"
          label={t('search.clearRecent')}
          onPress={() => dispatch(recentSearchesCleared())}
        />
      </Row>
      {searches.map(renderRow)}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.lg } });
