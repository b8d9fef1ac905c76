import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FocusScope } from '../components/FocusScope';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { useTheme } from '../contexts/ThemeContext';
import { useUpdateToast } from '../hooks/useUpdateToast';
import { useAppDispatch } from '../store/hooks';
import { sessionExpired } from '../store/session/session.slice';
import { AppFrame } from './AppFrame';
import { createLinking } from './linking';
import { createNavigationTheme } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

export const AppNavigation = memo(function AppNavigation({
  ignoresInitialLink,
}: {
  ignoresInitialLink: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { publicUrl } = useEnvironment();
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [currentTabName, setCurrentTabName] = useState('Explore');
  const [currentRouteKey, setCurrentRouteKey] = useState<string>();
  const linking = useMemo(() => createLinking(publicUrl), [publicUrl]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useUpdateToast();
  useEffect(
    () =>
      dispatch(
        addListener({ actionCreator: sessionExpired, effect: () => navigation.navigate('SignIn') }),
      ),
    [dispatch, navigation],
  );

  function updateCurrentRoute(): void {
    setCurrentRouteKey(navigation.getCurrentRoute()?.key);
    const tabs = navigation.getRootState()?.routes[0]?.state;
    setCurrentTabName(tabs?.routes[tabs.index ?? 0]?.name ?? 'Explore');
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      initialState={ignoresInitialLink ? HOME_STATE : undefined}
      documentTitle={{
        formatter: options =>
          options?.title ? t('app.pageTitle', { title: options.title }) : t('app.name'),
      }}
      onReady={updateCurrentRoute}
      onStateChange={updateCurrentRoute}
    >
      <AppFrame currentTabName={currentTabName}>
        <FocusScope contentKey={currentRouteKey}>
          <RootNavigator />
        </FocusScope>
      </AppFrame>
    </NavigationContainer>
  );
});
