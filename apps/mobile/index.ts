import './src/polyfills';
import { createHttpApi } from '@nightpin/shared';
import { registerApp } from './src/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

registerApp({
  api: createHttpApi(apiUrl),
  publicUrl: apiUrl,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});
