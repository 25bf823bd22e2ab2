import { fromByteArray, toByteArray } from 'base64-js';
import { createId } from '../createId';
import type { DeviceFiles } from '../types';
import {
  ensureDirectory,
  FILES_DIRECTORY,
  fs,
  getFilePath,
  removePath,
  toFileUri,
  toSourcePath,
} from './fileSystem';

/** iOS copies a PDF from another app here and never deletes it. */
const IOS_INBOX_SEGMENT = '/Documents/Inbox/';

/** Writes to a temporary path and then renames, so `name` is never partial. */
async function createFile(
  name: string,
  writeToPath: (path: string) => Promise<unknown>,
): Promise<void> {
  const path = getFilePath(name);
  const temporaryPath = `${fs.dirs.CacheDir}/${createId()}`;
  await ensureDirectory(FILES_DIRECTORY);
  try {
    await writeToPath(temporaryPath);
    // `fs.mv` refuses an existing destination on iOS.
    await removePath(path);
    await fs.mv(temporaryPath, path);
  } finally {
    await removePath(temporaryPath);
  }
}

export const nativeFiles: DeviceFiles = {
  async importFile(sourceUri, name) {
    const sourcePath = toSourcePath(sourceUri);
    await createFile(name, path => fs.cp(sourcePath, path));
    if (sourcePath.includes(IOS_INBOX_SEGMENT)) {
      await removePath(sourcePath);
    }
  },
  hasFile: async name => fs.exists(getFilePath(name)),
  getSizeBytes: async name => Number((await fs.stat(getFilePath(name))).size),
  getSha256: async name => fs.hash(getFilePath(name), 'sha256'),
  getUri: name => toFileUri(getFilePath(name)),
  // React Native's XMLHttpRequest reads a `{ uri }` body natively.
  getUploadBody: async name => ({ uri: toFileUri(getFilePath(name)) }),
  readBytes: async name =>
    toByteArray(await fs.readFile(getFilePath(name), 'base64')),
  writeBytes: (name, bytes) =>
    createFile(name, path =>
      fs.writeFile(path, fromByteArray(bytes), 'base64'),
    ),
  async listNames() {
    await ensureDirectory(FILES_DIRECTORY);
    return fs.ls(FILES_DIRECTORY);
  },
  removeFile: async name => removePath(getFilePath(name)),
};
