import { type Extent, intersects } from 'ol/extent';
import type Feature from 'ol/Feature';
import { tile as createTileStrategy } from 'ol/loadingstrategy';
import { transformExtent } from 'ol/proj';
import VectorSource from 'ol/source/Vector';
import { createXYZ } from 'ol/tilegrid';

/** At this zoom level a tile is 11° wide. */
const MAX_LOADING_ZOOM = 5;
/** A feature that crosses the antimeridian continues into the next copy of the world. */
const WORLD_COPY_OFFSETS = [-360, 0, 360];

export interface DeferredFeature {
  /** In degrees. */
  extent: Extent;
  createFeature: () => Feature;
}

/** Removes the features that intersect `mapExtent` from `deferredFeatures`, and creates them. */
function takeFeatures(deferredFeatures: Set<DeferredFeature>, mapExtent: Extent): Feature[] {
  const [west = 0, south = 0, east = 0, north = 0] = transformExtent(
    mapExtent,
    'EPSG:3857',
    'EPSG:4326',
  );
  const areas = WORLD_COPY_OFFSETS.map(offset => [west + offset, south, east + offset, north]);
  const features: Feature[] = [];
  for (const deferredFeature of deferredFeatures) {
    if (!areas.some(area => intersects(area, deferredFeature.extent))) continue;
    deferredFeatures.delete(deferredFeature);
    features.push(deferredFeature.createFeature());
  }
  return features;
}

/**
 * Returns the getter of a source that fetches one JSON asset when a layer first draws it. Creating
 * the whole world's features is slow, so each is created when a map first comes near it. All maps
 * share the source, unless its download failed.
 */
export function defineJsonSource<Json>(
  url: string,
  attribution: string,
  readFeatures: (json: Json) => DeferredFeature[],
): () => VectorSource {
  let sharedSource: VectorSource | undefined;

  function createSource(): VectorSource {
    let deferredFeatures: Set<DeferredFeature> | undefined;

    async function loadFeatures(extent: Extent): Promise<Feature[]> {
      if (deferredFeatures) return takeFeatures(deferredFeatures, extent);
      deferredFeatures = new Set();
      const response = await fetch(url);
      deferredFeatures = new Set(readFeatures(await response.json()));
      // Each map asks again for what it shows now. At start-up, `extent` is often the whole world.
      source.refresh();
      return [];
    }

    const source = new VectorSource({
      attributions: attribution,
      strategy: createTileStrategy(createXYZ({ maxZoom: MAX_LOADING_ZOOM })),
      loader: loadFeatures,
    });
    source.once('featuresloaderror', () => (sharedSource = undefined));
    return source;
  }

  return () => (sharedSource ??= createSource());
}
