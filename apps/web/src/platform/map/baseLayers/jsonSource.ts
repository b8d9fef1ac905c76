import type Feature from 'ol/Feature';
import VectorSource from 'ol/source/Vector';

/**
 * Returns the getter of a source that fetches one JSON asset when a layer first draws it. Reading
 * the asset is slow, so all maps share the source, unless its download failed.
 */
export function defineJsonSource<Json>(
  url: string,
  attribution: string,
  readFeatures: (json: Json) => Feature[],
): () => VectorSource {
  let sharedSource: VectorSource | undefined;

  function createSource(): VectorSource {
    const source = new VectorSource({
      attributions: attribution,
      loader: async () => {
        const response = await fetch(url);
        return readFeatures(await response.json());
      },
    });
    source.once('featuresloaderror', () => (sharedSource = undefined));
    return source;
  }

  return () => (sharedSource ??= createSource());
}
