import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './AppShell';
import { type Environment, EnvironmentContext } from './contexts/EnvironmentContext';
import { fetchIsDeviceOffline } from './hooks/useConnectivityMonitor';
import { i18n } from './locales/i18n';
import { connectivityChanged } from './store/connectivity.slice';
import { type AppStore, createAppStore } from './store/createAppStore';
import { getLocaleCurrency } from './utils/locale.utils';

export function App({ api, platform, publicUrl }: Environment): ReactNode {
  const environment = useMemo(() => ({ api, platform, publicUrl }), [api, platform, publicUrl]);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const deviceCurrency = getLocaleCurrency(getLocales()[0]);
    void Promise.all([
      createAppStore({ api, platform, storage: AsyncStorage, deviceCurrency }),
      fetchIsDeviceOffline(),
    ]).then(([createdStore, isOffline]) => {
      // Set before the first render, so that the offline banner does not push the content down.
      createdStore.dispatch(connectivityChanged({ isOffline }));
      setStore(createdStore);
    });
  }, [api, platform]);

  if (store === null) return null;
  return (
    <EnvironmentContext value={environment}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <AppShell />
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </EnvironmentContext>
  );
}
