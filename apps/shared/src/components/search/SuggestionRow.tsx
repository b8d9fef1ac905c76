import type { Suggestion, SuggestionKind } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icon.constants';
import { SPACING } from '../../constants/layout.constants';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconDisc } from '../IconDisc';
import { NameText } from '../NameText';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

const KIND_ICONS: Record<SuggestionKind, IconName> = {
  city: 'city',
  region: 'region',
  country: 'country',
  place: 'sight',
  hotel: 'hotel',
};

interface SuggestionRowProps {
  suggestion: Suggestion;
  onSelect: (suggestion: Suggestion) => void;
  onOpenGuide?: (city: Suggestion) => void;
}

export function SuggestionRow({
  suggestion,
  onSelect,
  onOpenGuide,
}: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { kind, name, context } = suggestion;
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onSelect(suggestion)} style={styles.choice}>
        {!hasLargeText && <IconDisc icon={KIND_ICONS[kind]} />}
        <Column fills>
          <NameText variant="rowTitle">{name}</NameText>
          <AppText variant="meta" color="muted">
            {[t(`kinds.${kind}`), context].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Touchable>
      {kind === 'city' && onOpenGuide && (
        <Touchable aria-label={t('city.guideTo', { name })} onPress={() => onOpenGuide(suggestion)}>
          {hasLargeText ? (
            <IconDisc icon="guide" />
          ) : (
            <Tag icon="guide" label={t('search.guide')} />
          )}
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
