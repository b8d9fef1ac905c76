import type { Coordinate } from 'ol/coordinate';
import { boundingExtent } from 'ol/extent';
import Feature from 'ol/Feature';
import LineString from 'ol/geom/LineString';
import Polygon from 'ol/geom/Polygon';
import VectorLayer from 'ol/layer/Vector';
import { fromLonLat } from 'ol/proj';
import { Fill, Stroke, Style } from 'ol/style';
import worldAtlasUrl from 'world-atlas/countries-50m.json?url';
import { type DeferredFeature, defineJsonSource } from './jsonSource';
import type { Palette } from './palette';
import { readBorders, readLandPolygons, type WorldAtlas } from './worldAtlas';

/** Metres per pixel. Closer in, the generalised borders would run through the wrong streets. */
const MIN_BORDER_RESOLUTION = 150;

function projectLine(line: Coordinate[]): Coordinate[] {
  return line.map(coordinate => fromLonLat(coordinate));
}

function readOutlineFeatures(atlas: WorldAtlas): DeferredFeature[] {
  const land = readLandPolygons(atlas).map(rings => ({
    extent: boundingExtent(rings[0] ?? []),
    createFeature: () => new Feature(new Polygon(rings.map(projectLine))),
  }));
  const borders = readBorders(atlas).map(line => ({
    extent: boundingExtent(line),
    createFeature: () => new Feature(new LineString(projectLine(line))),
  }));
  return [...land, ...borders];
}

const getOutlineSource = defineJsonSource(worldAtlasUrl, 'Natural Earth', readOutlineFeatures);

export function createWorldOutlineLayer(palette: Palette): VectorLayer {
  const landStyle = new Style({ fill: new Fill({ color: palette.land }) });
  const borderStyle = new Style({
    stroke: new Stroke({ color: palette.border, width: 0.8 }),
    zIndex: 1,
  });
  return new VectorLayer({
    background: palette.water,
    source: getOutlineSource(),
    updateWhileAnimating: true,
    updateWhileInteracting: true,
    style: (feature, resolution) => {
      if (feature.getGeometry() instanceof Polygon) return landStyle;
      return resolution >= MIN_BORDER_RESOLUTION ? borderStyle : undefined;
    },
  });
}
