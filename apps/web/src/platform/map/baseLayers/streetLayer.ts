import type { TileSet } from '@nightpin/core';
import MVT from 'ol/format/MVT';
import VectorTileLayer from 'ol/layer/VectorTile';
import VectorTileSource from 'ol/source/VectorTile';
import { createXYZ } from 'ol/tilegrid';
import { stylefunction } from 'ol-mapbox-style';
import type { ColorScheme } from './palette';
import { createStreetStyle, STREET_SOURCE_ID } from './streetStyle';

/** Further out, a regional archive would show as a patch on the world outline. */
const MIN_STREET_ZOOM = 10;
/** The style expects 512 px zoom levels. With 256 px ones, side streets show a level earlier. */
const STYLE_RESOLUTIONS = createXYZ({ tileSize: 256 }).getResolutions();

export function createStreetLayer(tileSet: TileSet, colorScheme: ColorScheme): VectorTileLayer {
  const layer = new VectorTileLayer({
    minZoom: MIN_STREET_ZOOM,
    declutter: 'streetLabels',
    source: new VectorTileSource({
      format: new MVT({ layerName: 'mvt:layer' }),
      urls: tileSet.tiles,
      maxZoom: tileSet.maxzoom,
      attributions: tileSet.attribution,
    }),
  });
  // Unlike `applyStyle`, `stylefunction` fetches no web fonts from a CDN.
  stylefunction(layer, createStreetStyle(colorScheme), STREET_SOURCE_ID, STYLE_RESOLUTIONS);
  return layer;
}
