import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANE_WIDTH } from '../constants/layout.constants';
import { SidePaneContext } from '../contexts/SidePaneContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { ExploreMap } from '../screens/Explore/map/ExploreMap';
import { TopBar } from './TopBar';

/** One pane on a phone. In the wide layout, the screens stand beside a map, under the top bar. */
export function AppFrame({
  currentTabName,
  children,
}: {
  currentTabName: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const paneInsets = useMemo(() => (isWide ? { ...insets, top: 0 } : insets), [insets, isWide]);
  const [sideContent, setSideContent] = useState<ReactElement | null>(null);

  return (
    <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isWide && <TopBar currentTabName={currentTabName} />}
      <SafeAreaInsetsContext value={paneInsets}>
        <View role="main" style={styles.panes}>
          <View style={isWide ? styles.screenPane : styles.fullPane}>
            <SidePaneContext value={setSideContent}>{children}</SidePaneContext>
          </View>
          {isWide && (
            <View style={styles.sidePane}>
              <View style={[styles.fullPane, sideContent !== null && styles.hidden]}>
                <ExploreMap />
              </View>
              {sideContent}
            </View>
          )}
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.page },
  panes: { flex: 1, flexDirection: 'row' },
  fullPane: { flex: 1 },
  screenPane: { width: PANE_WIDTH },
  sidePane: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
}));
