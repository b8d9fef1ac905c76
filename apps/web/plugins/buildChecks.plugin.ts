import { isAbsolute, join, relative } from 'node:path';
import { normalizePath, type Plugin } from 'vite';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../..');
const NON_PRODUCTION_PATH_PATTERN = /^(?!.*node_modules\/)(.*\/)?(dev|test|bench)\//;
/** expo-modules-core imports these four classes as values, though it only declares their types. */
const TYPE_ONLY_MODULE_PATTERN =
  /expo-modules-core\/src\/ts-declarations\/(EventEmitter|NativeModule|SharedObject|SharedRef)\.ts/;

/** Fails a build that imports a missing export, or anything from `dev/`, `test/` or `bench/`. */
export function buildChecksPlugin(): Plugin {
  return {
    name: 'nightpin:build-checks',
    apply: 'build',
    // vite-plugin-rnw replaces every missing export with `undefined`, and only warns.
    onLog(_level, { code, message }) {
      if (code !== 'SHIMMED_EXPORT') return true;
      return TYPE_ONLY_MODULE_PATTERN.test(message) ? false : this.error(message);
    },
    buildEnd() {
      const forbiddenPaths = [...this.getModuleIds()]
        .filter(id => isAbsolute(id))
        .map(id => normalizePath(relative(REPOSITORY_DIRECTORY, id)))
        .filter(path => NON_PRODUCTION_PATH_PATTERN.test(path));
      if (forbiddenPaths.length > 0) {
        this.error(`A production build must not contain ${forbiddenPaths.join(', ')}`);
      }
    },
  };
}
