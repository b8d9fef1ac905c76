import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Column } from './Column';
import { Row } from './Row';

interface ChipGroupProps<Option> {
  title: string;
  hint?: string;
  options: readonly Option[];
  selectedOptions: readonly Option[];
  getLabel: (option: Option) => string;
  onPress: (option: Option) => void;
  disabled?: boolean;
}

export function ChipGroup<Option extends string>({
  title,
  hint,
  options,
  selectedOptions,
  getLabel,
  onPress,
  disabled,
}: ChipGroupProps<Option>): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label" headingLevel={2}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="meta" color="muted">
          {hint}
        </AppText>
      )}
      <Row wraps role="group" aria-label={title}>
        {options.map(option => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={selectedOptions.includes(option)}
            disabled={disabled}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
