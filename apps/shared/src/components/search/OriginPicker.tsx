import type { Position, SuggestionKind } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../feedback/EmptyState';
import { DestinationPicker } from './DestinationPicker';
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
  return (
    <DestinationPicker
      kind={kind}
      near={near}
      label={fieldLabel}
      onSelect={chosenOrigin.pickSuggestion}
    >
      <EmptyState icon="pin" title={title} hint={hint}>
        <Button
          variant="outlined"
          icon="locate"
          label={t('location.useMine')}
          isBusy={chosenOrigin.isLocating}
          onPress={chosenOrigin.pickUserPosition}
        />
      </EmptyState>
    </DestinationPicker>
  );
}
