import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '../constants/icon.constants';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/layout.constants';
import { scaleWithText } from '../constants/typography.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  outlined: 'accent',
  floating: 'accent',
  plain: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a `ButtonRow`'s width equally with its siblings. */
  fills?: boolean;
  /** For a bar whose other content needs the width, as in the system toolbars. */
  hasFixedTextSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  fills,
  hasFixedTextSize,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], fills && styles.fills, style]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText
        variant="label"
        color={color}
        scaleLimit={hasFixedTextSize ? 'fixed' : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { minHeight: 48, backgroundColor: colors.accentFill },
  danger: { minHeight: 48, backgroundColor: colors.errorFill },
  outlined: { minHeight: 48, borderWidth: 1, borderColor: colors.border },
  floating: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  plain: { paddingHorizontal: 0 },
  fills: {
    flexGrow: 1,
    flexBasis: scaleWithText(100),
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.sm,
  },
  label: { textAlign: 'center' },
}));
