import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_BAR_HEIGHT } from '../constants/layout.constants';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useTabs } from './useTabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const tabs = useTabs();
  const currentTabName = state.routes[state.index]?.name;

  return (
    <BlurView
      tint={colorScheme}
      intensity={100}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const color = name === currentTabName ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === currentTabName}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={23} color={color} />
              <AppText
                variant="tag"
                color={color}
                scaleLimit="fixed"
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderColor: colors.divider,
    // Android cannot blur the map's surface, so the bar is opaque there.
    ...Platform.select({ android: { backgroundColor: colors.card } }),
  },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT - 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  // As in the system tab bars, these labels keep their size.
  label: { fontSize: 11, lineHeight: 14 },
}));
