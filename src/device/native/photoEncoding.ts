import type { Image } from 'react-native-nitro-image';
import { toFileUri } from './fileSystem';

/** About 170 dpi across an A4 page: legible, and far below the 5 MB limit. */
export const MAX_PHOTO_EDGE_PIXELS = 2000;
export const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary JPEG, which holds no location metadata. */
export async function saveDownsizedJpeg(image: Image): Promise<string> {
  const scale = MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height);
  const downsizedImage =
    scale < 1
      ? await image.resizeAsync(
          Math.round(image.width * scale),
          Math.round(image.height * scale),
        )
      : image;
  return toFileUri(
    await downsizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100),
  );
}
