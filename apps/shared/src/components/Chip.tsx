import type { ReactNode } from 'react';
import type { IconName } from '../constants/icon.constants';
import { RADIUS, SPACING } from '../constants/layout.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row's width equally with its siblings. */
  fills?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  accessibilityLabel = label,
  icon,
  disabled,
  fills,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const iconColor = icon === 'star' ? 'star' : 'muted';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={onPress}
      style={fills && styles.fills}
    >
      <Row gap="xs" style={[styles.chip, fills && styles.narrow, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={isSelected ? 'onFill' : iconColor} />}
        <AppText variant="chip" color={isSelected ? 'onFill' : 'text'}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    marginVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.round,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  fills: { flex: 1 },
  narrow: { paddingHorizontal: SPACING.xs },
}));
