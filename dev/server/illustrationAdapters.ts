import type { CataloguePhotoFetcher } from '@nightpin/api/adapters/cataloguePhotos/cataloguePhotoFetcher.types';
import type { PhotoStore } from '@nightpin/api/adapters/photoStore/photoStore.types';
import { writeImageFiles } from '@nightpin/api/services/images/imageFiles';
import type { EncodedImage } from '@nightpin/api/services/images/imageProcessing';
import sharp from 'sharp';
import { drawIllustration } from '../world/illustrations/drawIllustration';
import {
  createIllustrationFileId,
  parseIllustrationFileId,
} from '../world/illustrations/illustrationFileId';
import { type Illustration, parseIllustrationUrl } from '../world/illustrations/illustrationUrl';

async function rasterizeIllustration(illustration: Illustration): Promise<EncodedImage> {
  const { data, info } = await sharp(Buffer.from(drawIllustration(illustration)))
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Draws the sample hotels' photos, and leaves those of imported hotels to `realFetcher`. */
export function createSamplePhotoFetcher(
  realFetcher: CataloguePhotoFetcher,
): CataloguePhotoFetcher {
  return {
    isAllowed: url => parseIllustrationUrl(url) !== null || realFetcher.isAllowed(url),
    async fetchPhoto(url) {
      const illustration = parseIllustrationUrl(url);
      return illustration
        ? (await rasterizeIllustration(illustration)).data
        : realFetcher.fetchPhoto(url);
    },
  };
}

/** Draws a sample member's photo or avatar into `realStore` when it is first read. */
export function createSamplePhotoStore(realStore: PhotoStore): PhotoStore {
  const writesByFileId = new Map<string, Promise<void>>();

  function writeOnce(illustration: Illustration): Promise<void> {
    const fileId = createIllustrationFileId(illustration);
    const write =
      writesByFileId.get(fileId) ??
      rasterizeIllustration(illustration).then(image => writeImageFiles(realStore, fileId, image));
    writesByFileId.set(fileId, write);
    return write;
  }

  return {
    ...realStore,
    async readFile(key) {
      const illustration = parseIllustrationFileId(key);
      if (illustration) await writeOnce(illustration);
      return realStore.readFile(key);
    },
  };
}
