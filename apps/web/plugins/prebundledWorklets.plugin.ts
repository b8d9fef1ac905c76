import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

export const WORKLETS_BABEL_OPTIONS = { plugins: ['react-native-worklets/plugin'] };

/** The dev server pre-bundles dependencies without Babel, but these ones contain worklets. */
export function prebundledWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'prebundled-worklets',
    transform: {
      filter: { id: /react-native-gesture-handler.*Reanimated|react-native-zoom-toolkit/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          ...WORKLETS_BABEL_OPTIONS,
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
        });
        return result?.code;
      },
    },
  };
}
