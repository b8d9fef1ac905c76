import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { Touchable } from '../components/Touchable';
import { SPACING, TOP_BAR_HEIGHT } from '../constants/layout.constants';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useAppDispatch } from '../store/hooks';
import { settingsChanged } from '../store/settings.slice';
import { useTabs } from './useTabs';

export const TopBar = memo(function TopBar({ currentTabName }: { currentTabName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tabs = useTabs();
  const otherScheme = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  const insets = useSafeAreaInsets();
  const scaleLimit = useIsShortWindow() ? 'fixed' : 'bar';

  return (
    <Row role="banner" gap="xl" style={[styles.bar, { paddingTop: insets.top }]}>
      <Row>
        <BrandMark size={28} />
        <AppText variant="title" scaleLimit={scaleLimit}>
          {t('app.name')}
        </AppText>
      </Row>
      <Row wraps role="tablist" gap="xs" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const color = name === currentTabName ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === currentTabName}
              onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
              style={styles.tab}
            >
              <Icon name={icon} color={color} />
              <AppText variant="label" scaleLimit={scaleLimit} color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <IconButton
        icon="theme"
        color="muted"
        label={t(`settings.switchTheme.${otherScheme}`)}
        onPress={() => dispatch(settingsChanged({ theme: otherScheme }))}
      />
    </Row>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { flex: 1 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
}));
