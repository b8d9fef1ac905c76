import { useCallback, useState } from 'react';
import type { MapViewport } from '../../platform/map.types';
import { getMapScale } from '../../utils/mercator.utils';

const STEPS_PER_ZOOM_LEVEL = 8;

/** The map's scale, null until it is ready. It is rounded down, so that a pan does not lay the labels out again. */
export function useMapScale(): [
  scale: number | null,
  updateScale: (viewport: MapViewport) => void,
] {
  const [scale, setScale] = useState<number | null>(null);
  const updateScale = useCallback((viewport: MapViewport) => {
    setScale(
      2 **
        (Math.floor(Math.log2(getMapScale(viewport)) * STEPS_PER_ZOOM_LEVEL) /
          STEPS_PER_ZOOM_LEVEL),
    );
  }, []);
  return [scale, updateScale];
}
