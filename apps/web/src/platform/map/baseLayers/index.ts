import Collection from 'ol/Collection';
import type BaseLayer from 'ol/layer/Base';
import { type ColorScheme, PALETTES } from './palette';
import { createPlaceLabelLayer } from './placeLabelLayer';
import { createWorldOutlineLayer } from './worldOutlineLayer';

const TILE_SET_PATH = '/basemap/tiles.json';
const NO_CONTENT_STATUS = 204;

async function addStreetLayer(
  layers: Collection<BaseLayer>,
  colorScheme: ColorScheme,
): Promise<void> {
  // Offline, the last reply leads to the tiles that the browser has cached.
  const response = await fetch(TILE_SET_PATH).catch(() =>
    fetch(TILE_SET_PATH, { cache: 'force-cache' }),
  );
  if (!response.ok || response.status === NO_CONTENT_STATUS) return;
  const { createStreetLayer } = await import('./streetLayer');
  layers.push(createStreetLayer(await response.json(), colorScheme));
}

/** The world outline, covered by the server's street basemap wherever that has tiles. */
export function createBaseLayers(colorScheme: ColorScheme): Collection<BaseLayer> {
  const palette = PALETTES[colorScheme];
  const layers = new Collection<BaseLayer>([
    createWorldOutlineLayer(palette),
    createPlaceLabelLayer(palette),
  ]);
  addStreetLayer(layers, colorScheme).catch(() => {
    // The server is unreachable. The outline still shows, and the app has its own offline banner.
  });
  return layers;
}
