import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../constants/theme.constants';
import { FONT_FAMILIES } from '../constants/typography.constants';

export function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const regular = { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } as const;
  const semiBold = { ...regular, fontFamily: FONT_FAMILIES.semiBold };
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: { regular, medium: semiBold, bold: semiBold, heavy: semiBold },
  };
}
