import {
  ArziError,
  detectContentType,
  getLocalFileName,
  MAX_ANNEXURE_BYTES,
  type FileRef,
} from '@arzi/domain';
import type { Device } from '../device/types';

/** Copies a file into the app's storage, after checking its size and content. */
export async function importAnnexure(
  { files, createId }: Device,
  sourceUri: string,
  contentType: FileRef['contentType'],
): Promise<FileRef> {
  const id = createId();
  const localName = getLocalFileName({ id, contentType });
  await files.importFile(sourceUri, localName);
  try {
    const size = await files.getSizeBytes(localName);
    if (size > MAX_ANNEXURE_BYTES) {
      throw new ArziError(
        'file-too-large',
        `size ${size} exceeds ${MAX_ANNEXURE_BYTES} bytes`,
      );
    }
    if (detectContentType(await files.readBytes(localName)) !== contentType) {
      throw new ArziError(
        'file-type-unsupported',
        `The file's content is not ${contentType}`,
      );
    }
    const sha256 = await files.getSha256(localName);
    return { id, name: localName, contentType, size, sha256 };
  } catch (error) {
    await files.removeFile(localName);
    throw error;
  }
}
