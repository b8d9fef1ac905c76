import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES } from './constants/theme.constants';
import { useEnvironment } from './contexts/EnvironmentContext';
import { ThemeContext } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { useAccountSync } from './hooks/useAccountSync';
import { useConnectivityMonitor } from './hooks/useConnectivityMonitor';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/CrashScreen';
import { useAppSelector } from './store/hooks';
import { selectUserId } from './store/session/session.slice';
import { selectThemePreference } from './store/settings.slice';

/** Everything that surrounds the screens: the theme, background work, toasts and the crash screen. */
export function AppShell(): ReactNode {
  const { platform } = useEnvironment();
  const { crashReporter } = platform;
  const userId = useAppSelector(selectUserId);
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  const [hasCrashed, setHasCrashed] = useState(false);

  useConnectivityMonitor();
  useAccountSync();
  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);
  useEffect(() => {
    platform.applyThemePreference(preference);
  }, [platform, preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => crashReporter.reportError(error)}
        onReset={() => setHasCrashed(true)}
      >
        <ToastProvider>
          <AppNavigation ignoresInitialLink={hasCrashed} />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeContext>
  );
}
