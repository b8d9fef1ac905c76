import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../constants/layout.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Key> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function UnderlineTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: UnderlineTabsProps<Key>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          style={[styles.tab, key === selectedKey && styles.selected]}
        >
          <AppText
            variant="label"
            scaleLimit="bar"
            color={key === selectedKey ? 'accent' : 'muted'}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 48,
    padding: SPACING.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
