import type { ReactNode } from 'react';
import type { IconName } from '../constants/icon.constants';
import { FLOATING_SHADOW, RADIUS } from '../constants/layout.constants';
import type { ColorName } from '../constants/theme.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  /** Draws a raised disc, for use over a map or a photo. */
  floats?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'accent',
  floats,
  isBusy,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, floats && styles.floating]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={21} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
  floating: { backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
}));
