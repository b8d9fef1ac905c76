const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Universal links and app links allow neither a port nor a path. */
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+$/;

const { EXPO_PUBLIC_API_URL = '', EXPO_PUBLIC_SENTRY_DSN = '' } = process.env;

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
const { getTransformOptions } = config.transformer;

config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  if (!options.dev && !HTTPS_ORIGIN_PATTERN.test(EXPO_PUBLIC_API_URL)) {
    throw new Error(
      `A release bundle requires EXPO_PUBLIC_API_URL in the form https://HOST; received "${EXPO_PUBLIC_API_URL}".`,
    );
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

// Cached modules hold the inlined values, so a new value must invalidate the cache.
config.cacheVersion = `${EXPO_PUBLIC_API_URL} ${EXPO_PUBLIC_SENTRY_DSN}`;

module.exports = config;
