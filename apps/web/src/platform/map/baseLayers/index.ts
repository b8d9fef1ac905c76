import Collection from 'ol/Collection';
import type BaseLayer from 'ol/layer/Base';
import { type ColorScheme, PALETTES } from './palette';
import { createPlaceLabelLayer } from './placeLabelLayer';
import { createWorldOutlineLayer } from './worldOutlineLayer';

const NO_CONTENT_STATUS = 204;

async function addStreetLayer(
  layers: Collection<BaseLayer>,
  colorScheme: ColorScheme,
): Promise<void> {
  const response = await fetch('/basemap/tiles.json');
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
