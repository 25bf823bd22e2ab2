import { createHash, randomUUID } from 'node:crypto';
import { assertFileName } from '../../../src/device/assertFileName';
import type { DeviceFiles } from '../../../src/device/types';

export function createFakeFiles(storedFiles: Map<string, Uint8Array>) {
  const temporaryFiles = new Map<string, Uint8Array>();

  function getBytes(source: Map<string, Uint8Array>, key: string) {
    const bytes = source.get(key);
    if (!bytes) {
      throw new Error(`file ${key} does not exist`);
    }
    return bytes;
  }

  async function writeBytes(name: string, bytes: Uint8Array) {
    assertFileName(name);
    storedFiles.set(name, new Uint8Array(bytes));
  }

  const files: DeviceFiles = {
    importFile: async (sourceUri, name) =>
      writeBytes(name, getBytes(temporaryFiles, sourceUri)),
    hasFile: async name => storedFiles.has(name),
    getSizeBytes: async name => getBytes(storedFiles, name).length,
    getSha256: async name =>
      createHash('sha256').update(getBytes(storedFiles, name)).digest('hex'),
    getUri: name => `file:///private/${name}`,
    // Both Node's HTTP adapter and xhr2 send a Buffer unchanged.
    getUploadBody: async name => Buffer.from(getBytes(storedFiles, name)),
    readBytes: async name => getBytes(storedFiles, name),
    writeBytes,
    listNames: async () => [...storedFiles.keys()],
    removeFile: async name => {
      storedFiles.delete(name);
    },
  };

  /** Returns a URI that `importFile` accepts, as a picker would. */
  function createTemporaryFile(bytes: Uint8Array): string {
    const uri = `file:///temporary/${randomUUID()}`;
    temporaryFiles.set(uri, bytes);
    return uri;
  }

  return { files, createTemporaryFile };
}
