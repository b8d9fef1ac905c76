import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_BAR_HEIGHT } from '../constants/layout.constants';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { type Tab, useTabs } from './useTabs';

interface TabButtonProps extends Tab {
  isSelected: boolean;
  onSelect: (name: string) => void;
}

// The navigator renders the bar again on every change of address, and so after every filter change.
const TabButton = memo(function TabButton({
  name,
  label,
  icon,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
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
});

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
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            {...tab}
            isSelected={tab.name === currentTabName}
            onSelect={navigation.navigate}
          />
        ))}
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
