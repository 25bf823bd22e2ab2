import { createId } from '../../../src/device/createId';
import type { Device, KeyValueStorage } from '../../../src/device/types';
import { createEmitter } from './createEmitter';
import { createFakeFiles } from './createFakeFiles';
import { createFakeLinks } from './createFakeLinks';
import { createFakeMedia } from './createFakeMedia';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSharing } from './createFakeSharing';
import { createFakeViews } from './createFakeViews';

interface PreviousDevice {
  controls: {
    storedItems: Map<string, string>;
    storedFiles: Map<string, Uint8Array>;
    isOnline(): boolean;
  };
}

function createFakeStorage(storedItems: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => storedItems.get(key) ?? null,
    async setItem(key, value) {
      storedItems.set(key, value);
    },
    async removeItem(key) {
      storedItems.delete(key);
    },
    getAllKeys: async () => [...storedItems.keys()],
  };
}

/**
 * Passing `previousDevice` simulates a restart. Its storage and files are
 * copied, so a late write by the previous app instance has no effect.
 */
export function createFakeDevice(previousDevice?: PreviousDevice) {
  const storedItems = new Map(previousDevice?.controls.storedItems);
  const storedFiles = new Map(previousDevice?.controls.storedFiles);
  let isOnline = previousDevice?.controls.isOnline() ?? true;
  const connectivityChanges = createEmitter<boolean>();
  const foregroundChanges = createEmitter<boolean>();

  const { files, createTemporaryFile } = createFakeFiles(storedFiles);
  const fakeSharing = createFakeSharing(files);
  const fakeMedia = createFakeMedia(createTemporaryFile);
  const fakeLinks = createFakeLinks(createTemporaryFile);
  const fakeViews = createFakeViews(fakeLinks.links);
  const fakeNotifications = createFakeNotifications();

  const device: Device = {
    storage: createFakeStorage(storedItems),
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return connectivityChanges.subscribe(listener);
      },
    },
    files,
    sharing: fakeSharing.sharing,
    camera: fakeMedia.camera,
    gallery: fakeMedia.gallery,
    links: fakeLinks.links,
    notifications: fakeNotifications.notifications,
    lifecycle: { subscribe: foregroundChanges.subscribe },
    appInfo: { version: '1.0.0', buildNumber: '1' },
    createId,
    ...fakeViews.views,
  };
  const controls = {
    storedItems,
    storedFiles,
    isOnline: () => isOnline,
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      connectivityChanges.emit(isOnline);
    },
    setForeground: foregroundChanges.emit,
    ...fakeSharing.controls,
    ...fakeMedia.controls,
    ...fakeLinks.controls,
    ...fakeViews.controls,
    ...fakeNotifications.controls,
  };

  return { ...device, controls };
}
