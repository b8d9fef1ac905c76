import type { Plugin } from 'vite';
import { readPlaceLabels } from './placeLabels.ts';

const MODULE_ID = 'virtual:place-labels-url';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const ASSET_NAME = 'place-labels.json';

/** Generates the map's country and city names as a JSON asset, whose URL `MODULE_ID` exports. */
export function placeLabelsPlugin(): Plugin {
  let assetSource: string | undefined;
  const getAssetSource = (): string => (assetSource ??= JSON.stringify(readPlaceLabels()));

  return {
    name: 'nightpin:place-labels',
    resolveId: id => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load(id) {
      if (id !== RESOLVED_MODULE_ID) return null;
      if (this.environment.mode === 'dev') return `export default '/${ASSET_NAME}';`;
      const source = getAssetSource();
      const referenceId = this.emitFile({ type: 'asset', name: ASSET_NAME, source });
      return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
    },
    configureServer(server) {
      server.middlewares.use(`/${ASSET_NAME}`, (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.end(getAssetSource());
      });
    },
  };
}
