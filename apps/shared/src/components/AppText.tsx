import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../constants/theme.constants';
import { getMaxTextScale, TEXT_STYLES, type TextVariant } from '../constants/typography.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { mapValues } from '../utils/mapValues';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={getMaxTextScale(variant)}
      style={[TEXT_STYLES[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

// In a browser, an inline style would be compiled again on every render.
const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));
