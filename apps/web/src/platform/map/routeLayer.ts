import type { LngLat } from '@nightpin/core';
import { ROUTE_LINE_WIDTH } from '@nightpin/shared/constants/marker.constants';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';
import Feature from 'ol/Feature';
import LineString from 'ol/geom/LineString';
import VectorLayer from 'ol/layer/Vector';
import VectorSource from 'ol/source/Vector';
import Stroke from 'ol/style/Stroke';
import Style from 'ol/style/Style';

const CASING_WIDTH = ROUTE_LINE_WIDTH + 4;

export function createRouteLayer(
  line: LngLat[],
  highlightedLine: LngLat[] | undefined,
  colors: ThemeColors,
): VectorLayer {
  const source = new VectorSource();

  function addLine(coordinates: LngLat[], color: string, width: number): void {
    const feature = new Feature(new LineString(coordinates).transform('EPSG:4326', 'EPSG:3857'));
    feature.setStyle(
      new Style({ stroke: new Stroke({ color, width }), zIndex: source.getFeatures().length }),
    );
    source.addFeature(feature);
  }

  addLine(line, colors.onFill, CASING_WIDTH);
  addLine(line, colors.accentFill, ROUTE_LINE_WIDTH);
  if (highlightedLine) addLine(highlightedLine, colors.star, ROUTE_LINE_WIDTH);
  return new VectorLayer({ source, zIndex: 10, className: 'map-route' });
}
