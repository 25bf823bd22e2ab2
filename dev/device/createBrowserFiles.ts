/// <reference lib="dom.asynciterable" />
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { assertFileName } from '../../src/device/assertFileName';
import type { DeviceFiles } from '../../src/device/types';

/** Keeps files in the origin private file system, under `namespace`. */
export function createBrowserFiles(namespace: string): DeviceFiles {
  // `getUri` is synchronous, so every file has an object URL in advance.
  const objectUrls = new Map<string, string>();
  const directoryPromise = openDirectory();

  async function openDirectory() {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(namespace, {
      create: true,
    });
    for await (const name of directory.keys()) {
      const handle = await directory.getFileHandle(name);
      objectUrls.set(name, URL.createObjectURL(await handle.getFile()));
    }
    return directory;
  }

  async function getFile(name: string) {
    const directory = await directoryPromise;
    return (await directory.getFileHandle(name)).getFile();
  }

  async function readBytes(name: string) {
    return new Uint8Array(await (await getFile(name)).arrayBuffer());
  }

  async function writeBytes(name: string, bytes: Uint8Array) {
    assertFileName(name);
    const directory = await directoryPromise;
    const handle = await directory.getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
    objectUrls.set(name, URL.createObjectURL(await handle.getFile()));
  }

  async function listNames() {
    await directoryPromise;
    return [...objectUrls.keys()];
  }

  return {
    async importFile(sourceUri, name) {
      const response = await fetch(sourceUri);
      await writeBytes(name, new Uint8Array(await response.arrayBuffer()));
    },
    hasFile: async name => (await listNames()).includes(name),
    getSizeBytes: async name => (await getFile(name)).size,
    getSha256: async name => bytesToHex(sha256(await readBytes(name))),
    getUri: name => objectUrls.get(name) ?? '',
    getUploadBody: getFile,
    readBytes,
    writeBytes,
    listNames,
    async removeFile(name) {
      const directory = await directoryPromise;
      if (objectUrls.delete(name)) {
        await directory.removeEntry(name);
      }
    },
  };
}
