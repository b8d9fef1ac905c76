import { App } from '@nightpin/shared';
import type { Api } from '@nightpin/shared/services/api.types';
import { registerRootComponent } from 'expo';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createPlatform } from './platform';

interface AppOptions {
  api: Api;
  /** The origin of shared links. */
  publicUrl: string;
  /** Crash reporting is off without it. */
  sentryDsn?: string;
}

export function registerApp({ api, publicUrl, sentryDsn }: AppOptions): void {
  const platform = createPlatform(sentryDsn);
  registerRootComponent(() => (
    <GestureHandlerRootView>
      <App api={api} platform={platform} publicUrl={publicUrl} />
    </GestureHandlerRootView>
  ));
}
