// The entry point of debug builds: the phone app on the API that `npm run dev` starts.
import '../../apps/mobile/src/polyfills';
import { createHttpApi } from '@nightpin/shared';
import { NativeModules } from 'react-native';
import { registerApp } from '../../apps/mobile/src/registerApp';

const API_PORT = 4000;
const WEB_PORT = 3000;

// Simulators, emulators and phones each reach the developer's machine under a different name.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

registerApp({
  api: createHttpApi(`http://${metroHost}:${API_PORT}`),
  publicUrl: `http://${metroHost}:${WEB_PORT}`,
});
