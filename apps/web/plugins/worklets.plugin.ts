import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

/**
 * In a browser, Reanimated needs Babel only to learn what the callbacks of its hooks capture.
 * Its own code and the bottom sheet list their dependencies by hand.
 */
const WORKLET_FILE_PATTERNS = [
  /\/apps\/\w+\/src\/.*\.tsx?$/,
  /\/react-native-gesture-handler\/.*Reanimated/,
  /\/react-native-zoom-toolkit\//,
];

export function workletsPlugin(): Rolldown.Plugin {
  return {
    name: 'nightpin:worklets',
    transform: {
      filter: { id: WORKLET_FILE_PATTERNS, code: /react-native-reanimated|worklet/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
