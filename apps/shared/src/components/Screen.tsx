import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout.constants';
import { TextScaleLimitContext } from '../contexts/TextScaleLimitContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { OfflineBanner } from './feedback/OfflineBanner';
import { Row } from './Row';

interface ScreenProps {
  /** The large title of a tab. A pushed screen has its title in the navigation header. */
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, action, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.screen}>
      {title !== undefined && (
        <Row
          spreads
          wraps
          style={[styles.header, isShort && styles.shortHeader, { marginTop: insets.top }]}
        >
          <AppText
            variant={isShort || hasLargeText ? 'title' : 'pageTitle'}
            scaleLimit="bar"
            headingLevel={1}
          >
            {title}
          </AppText>
          <TextScaleLimitContext value="bar">{action}</TextScaleLimitContext>
        </Row>
      )}
      <OfflineBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    alignContent: 'center',
  },
  shortHeader: { minHeight: MIN_TOUCH_SIZE, paddingTop: 0 },
}));
