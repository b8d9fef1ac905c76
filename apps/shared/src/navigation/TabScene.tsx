import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser an inactive tab only lies behind the active one, where the keyboard could still reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { display: 'none' },
});
