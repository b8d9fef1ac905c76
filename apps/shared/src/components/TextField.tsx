import { countCharacters, TEXT_LIMITS, type TextField as TextFieldName } from '@nightpin/core';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.constants';
import { MAX_TEXT_SCALES, TEXT_STYLES } from '../constants/typography.constants';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { formatNumber } from '../utils/format.utils';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  /** Shows a counter against this field's maximum length. */
  countsAs?: TextFieldName;
}

export function TextField({
  label,
  error,
  countsAs,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const length = countCharacters(inputProps.value);
  return (
    <Column gap="sm">
      <Row spreads wraps>
        <AppText variant="label">{label}</AppText>
        {countsAs && (
          <AppText variant="meta" color={length > TEXT_LIMITS[countsAs].max ? 'error' : 'muted'}>
            {`${formatNumber(length)} / ${formatNumber(TEXT_LIMITS[countsAs].max)}`}
          </AppText>
        )}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALES.content}
        placeholderTextColor={colors.muted}
        style={[
          TEXT_STYLES.content.input,
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" variant="meta" color="error">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
}));
