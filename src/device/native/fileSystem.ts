import ReactNativeBlobUtil from 'react-native-blob-util';
import { assertFileName } from '../assertFileName';

export const { fs } = ReactNativeBlobUtil;
export const FILES_DIRECTORY = `${fs.dirs.DocumentDir}/files`;

const FILE_URI_PREFIX = 'file://';

export function getFilePath(name: string): string {
  assertFileName(name);
  return `${FILES_DIRECTORY}/${name}`;
}

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** Decodes a `file://` URI. A `content://` URI is returned unchanged. */
export function toSourcePath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** `fs.mkdir` rejects when `path` exists, as after a concurrent call. */
export async function ensureDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
}
