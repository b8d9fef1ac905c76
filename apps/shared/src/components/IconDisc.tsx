import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { IconName } from '../constants/icon.constants';
import { RADIUS } from '../constants/layout.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconDisc({ icon, size = 38, style }: IconDiscProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }, style]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
}));
