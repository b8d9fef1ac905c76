export type ColorScheme = 'light' | 'dark';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const LIGHT_COLORS = {
  page: '#FFFFFF',
  surface: '#F5F5F5',
  card: '#FFFFFF',
  text: '#000000',
  muted: '#666666',
  border: '#E0E0E0',
  divider: 'rgba(0, 0, 0, 0.08)',
  accent: '#0062CC',
  accentFill: '#0066D6',
  accentMuted: '#74A7E3',
  accentTint: '#EBF4FF',
  onFill: '#FFFFFF',
  error: '#C9101F',
  errorFill: '#C9101F',
  errorTint: '#FFF0EF',
  success: '#1A7431',
  successFill: '#1A7431',
  successTint: '#E8F7EC',
  warning: '#8A4B00',
  warningTint: '#FFF4E0',
  star: '#F2A900',
  favourite: '#D6204B',
  pin: '#FFFFFF',
  pinBorder: '#D6D6D6',
  inverse: '#1C1C1E',
  onInverse: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;
/** A colour that has a matching tinted background. */
export type Tone = 'accent' | 'success' | 'warning' | 'error';

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#000000',
  surface: '#1C1C1E',
  card: '#1C1C1E',
  text: '#FFFFFF',
  muted: '#ABABAB',
  border: '#38383A',
  divider: 'rgba(255, 255, 255, 0.12)',
  accent: '#52A8FF',
  accentFill: '#0A6FE0',
  accentMuted: '#4B82BF',
  accentTint: '#0B2340',
  error: '#FF6961',
  errorTint: '#361210',
  success: '#32D74B',
  successTint: '#0E2A15',
  warning: '#FFB340',
  warningTint: '#30220A',
  star: '#FFC107',
  favourite: '#FF5C7F',
  pin: '#46464B',
  pinBorder: '#74747A',
  inverse: '#F2F2F7',
  onInverse: '#000000',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};
