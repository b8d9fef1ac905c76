import { MAX_PHOTO_EDGE_PX } from '@nightpin/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** Re-encodes a photo as an upright JPEG of at most `MAX_PHOTO_EDGE_PX` on its longest edge, and returns its URI. */
export async function preparePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's dimensions may be those before EXIF rotation, so the upright size is rendered first.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
      image.release();
      image = await context
        .resize(width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX })
        .renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}
