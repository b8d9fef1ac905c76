import { type ReactNode, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../constants/theme.constants';
import {
  getMaxTextScale,
  TEXT_STYLES,
  type TextScaleLimit,
  type TextVariant,
} from '../constants/typography.constants';
import { TextScaleLimitContext } from '../contexts/TextScaleLimitContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { mapValues } from '../utils/mapValues';

interface AppTextProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  headingLevel?: 1 | 2 | 3;
  /** Overrides `TextScaleLimitContext`. */
  scaleLimit?: TextScaleLimit;
}

export function AppText({
  variant = 'body',
  color = 'text',
  headingLevel,
  scaleLimit,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  const inheritedLimit = useContext(TextScaleLimitContext);
  const limit = scaleLimit ?? inheritedLimit;
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={getMaxTextScale(variant, limit)}
      style={[TEXT_STYLES[limit][variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

// In a browser, an inline style would be compiled again on every render.
const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));
