import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { Gallery, PhotoResult } from '../types';
import { fs, toSourcePath } from './fileSystem';
import {
  JPEG_QUALITY,
  MAX_PHOTO_EDGE_PIXELS,
  saveDownsizedJpeg,
} from './photoEncoding';
import { toError } from './toError';

/** The bytes FF D8 FF. */
const JPEG_BASE64_PREFIX = '/9j/';

/** On Android the picker turns HEIC into JPEG but keeps the original type. */
async function isJpegFile(path: string): Promise<boolean> {
  const content: string = await fs.readFile(path, 'base64');
  return content.startsWith(JPEG_BASE64_PREFIX);
}

async function openPicker(): Promise<PhotoResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
    quality: JPEG_QUALITY,
    // Makes iOS deliver a HEIC photo as JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `launchImageLibrary returned no asset: ${response.errorMessage ?? response.errorCode}`,
    );
  }
  // Re-encoding a JPEG would drop its EXIF orientation on Android.
  if (await isJpegFile(toSourcePath(uri))) {
    return { status: 'picked', uri };
  }
  const image = await Images.loadFromFileAsync(toSourcePath(uri));
  return { status: 'picked', uri: await saveDownsizedJpeg(image) };
}

export const nativeGallery: Gallery = {
  pickPhoto: () =>
    openPicker().catch(error => ({ status: 'failed', error: toError(error) })),
};
