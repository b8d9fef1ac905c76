import type { ColorScheme } from '@nightpin/shared/constants/theme.constants';
import LayerGroup from 'ol/layer/Group';

interface BaseMap {
  layers: LayerGroup;
  loadLayers: (colorScheme: ColorScheme) => Promise<void>;
  dispose: () => void;
}

/** The land and streets under the markers. A map below the fold draws them once it is scrolled into view. */
export function createBaseMap(target: HTMLElement): BaseMap {
  const layers = new LayerGroup({ visible: false });
  const visibilityObserver = new IntersectionObserver(entries => {
    if (entries.some(entry => entry.isIntersecting)) layers.setVisible(true);
  });
  visibilityObserver.observe(target);

  // Their shared sources would otherwise keep the layers, and so the map, alive.
  function disposeLayers(): void {
    layers.getLayers().forEach(layer => layer.dispose());
  }

  return {
    layers,
    async loadLayers(colorScheme) {
      // Pins do not wait for OpenLayers' vector renderer.
      const { createBaseLayers } = await import('./baseLayers');
      disposeLayers();
      layers.setLayers(createBaseLayers(colorScheme));
    },
    dispose() {
      visibilityObserver.disconnect();
      disposeLayers();
    },
  };
}
