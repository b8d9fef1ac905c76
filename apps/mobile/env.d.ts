/** Metro inlines these variables from the builder's environment; metro.config.js validates them. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
