import type { Position, SuggestionKind } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { SkeletonRows } from '../feedback/SkeletonRows';
import { Row } from '../Row';
import { DestinationPicker } from './DestinationPicker';
import { ScopeRow } from './ScopeRow';
import type { ChosenOrigin } from './useChosenOrigin';

interface OriginPickerProps {
  chosenOrigin: ChosenOrigin;
  fieldLabel: string;
  title: string;
  hint: string;
  kind?: SuggestionKind;
  near?: Position;
}

export function OriginPicker({
  chosenOrigin,
  fieldLabel,
  title,
  hint,
  kind,
  near,
}: OriginPickerProps): ReactNode {
  const { t } = useTranslation();

  if (chosenOrigin.isAwaitingFix) {
    return (
      <>
        <ScopeRow text={t('location.finding')} onChange={chosenOrigin.startPicking} />
        <SkeletonRows />
      </>
    );
  }

  return (
    <DestinationPicker
      kind={kind}
      near={near}
      label={fieldLabel}
      onSelect={chosenOrigin.pickSuggestion}
    >
      <Column isPadded gap="md">
        <Column gap="xs">
          <AppText variant="section" headingLevel={2}>
            {title}
          </AppText>
          <AppText color="muted">{hint}</AppText>
        </Column>
        <Row wraps spreads>
          <Button
            variant="outlined"
            icon="locate"
            label={t('location.useMine')}
            isBusy={chosenOrigin.isLocating}
            onPress={chosenOrigin.pickUserPosition}
          />
          {chosenOrigin.cancelPicking && (
            <Button
              variant="plain"
              label={t('common.cancel')}
              onPress={chosenOrigin.cancelPicking}
            />
          )}
        </Row>
      </Column>
    </DestinationPicker>
  );
}
