import Attribution from 'ol/control/Attribution';
import Zoom, { type Options as ZoomOptions } from 'ol/control/Zoom';
import DoubleClickZoom from 'ol/interaction/DoubleClickZoom';
import DragPan from 'ol/interaction/DragPan';
import KeyboardPan from 'ol/interaction/KeyboardPan';
import KeyboardZoom from 'ol/interaction/KeyboardZoom';
import MouseWheelZoom from 'ol/interaction/MouseWheelZoom';
import PinchZoom from 'ol/interaction/PinchZoom';
import Kinetic from 'ol/Kinetic';
import type { MapOptions } from 'ol/Map';

/** OpenLayers' defaults for kinetic panning after a drag. */
const KINETIC_PAN = { decay: -0.005, minVelocity: 0.05, delayMs: 100 };

/** With reduced motion, the map jumps to each new view and stops when a drag ends. */
export function createMapInputs(
  zoomLabels: ZoomOptions,
): Pick<MapOptions, 'controls' | 'interactions'> {
  const reducesMotion = matchMedia('(prefers-reduced-motion: reduce)').matches;
  const animation = reducesMotion ? { duration: 0 } : {};
  const kinetic = new Kinetic(KINETIC_PAN.decay, KINETIC_PAN.minVelocity, KINETIC_PAN.delayMs);
  return {
    controls: [new Zoom({ ...zoomLabels, ...animation }), new Attribution({ collapsible: false })],
    interactions: [
      new DoubleClickZoom(animation),
      new DragPan(reducesMotion ? {} : { kinetic }),
      new PinchZoom(animation),
      new KeyboardPan(animation),
      new KeyboardZoom(animation),
      new MouseWheelZoom(animation),
    ],
  };
}
