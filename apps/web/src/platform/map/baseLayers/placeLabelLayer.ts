import Feature, { type FeatureLike } from 'ol/Feature';
import Point from 'ol/geom/Point';
import VectorLayer from 'ol/layer/Vector';
import { fromLonLat } from 'ol/proj';
import { Fill, Stroke, Style, Text } from 'ol/style';
import placeLabelsUrl from 'virtual:place-labels-url';
import { type DeferredFeature, defineJsonSource } from './jsonSource';
import { type Palette, REGULAR_FONT, SEMI_BOLD_FONT } from './palette';
import type { PlaceLabel } from './placeLabel.types';

const ZOOM_0_RESOLUTION = 156_543.034;
const MAX_COUNTRY_ZOOM = 7;
/** A city's name turns semi-bold this many zoom levels after it first appears. */
const MAJOR_CITY_ZOOM_OFFSET = 2;

function readLabelFeatures(labels: PlaceLabel[]): DeferredFeature[] {
  return labels.map(([kind, name, lng, lat, minZoom], rank) => ({
    extent: [lng, lat, lng, lat],
    createFeature: () =>
      new Feature({ geometry: new Point(fromLonLat([lng, lat])), kind, name, minZoom, rank }),
  }));
}

const getLabelSource = defineJsonSource(placeLabelsUrl, '© GeoNames', readLabelFeatures);

export function createPlaceLabelLayer(palette: Palette): VectorLayer {
  const halo = new Stroke({ color: palette.land, width: 2.5 });

  function createLabelStyle(text: string, font: string, color: string): Style {
    const fill = new Fill({ color });
    return new Style({ text: new Text({ text, font, fill, stroke: halo, padding: [8, 8, 8, 8] }) });
  }

  function getStyle(feature: FeatureLike, resolution: number): Style | undefined {
    const zoom = Math.log2(ZOOM_0_RESOLUTION / resolution);
    if (zoom < feature.get('minZoom')) return undefined;
    const { kind, name, minZoom } = feature.getProperties();
    if (kind === 'country') {
      if (zoom > MAX_COUNTRY_ZOOM) return undefined;
      return createLabelStyle(name.toUpperCase(), `10px ${SEMI_BOLD_FONT}`, palette.mutedLabel);
    }
    const isMajorCity = zoom >= minZoom + MAJOR_CITY_ZOOM_OFFSET;
    const font = isMajorCity ? `14px ${SEMI_BOLD_FONT}` : `12px ${REGULAR_FONT}`;
    return createLabelStyle(name, font, palette.label);
  }

  return new VectorLayer({
    source: getLabelSource(),
    declutter: 'placeLabels',
    renderOrder: (first, second) => first.get('rank') - second.get('rank'),
    style: getStyle,
  });
}
