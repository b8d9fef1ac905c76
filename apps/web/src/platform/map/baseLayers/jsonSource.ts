import type Feature from 'ol/Feature';
import VectorSource from 'ol/source/Vector';

/** A source that fetches one JSON asset when its layer is first drawn. */
export function createJsonSource<Json>(
  url: string,
  attribution: string,
  readFeatures: (json: Json) => Feature[],
): VectorSource {
  return new VectorSource({
    attributions: attribution,
    loader: async () => {
      const response = await fetch(url);
      return readFeatures(await response.json());
    },
  });
}
