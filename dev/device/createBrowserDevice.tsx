import { createId } from '../../src/device/createId';
import type {
  Device,
  DeviceFiles,
  ExportedFile,
  KeyValueStorage,
  Links,
  LocalNotifications,
  Sharing,
  Unsubscribe,
} from '../../src/device/types';
import { browserCamera, browserGallery } from './browserMedia';
import {
  BrowserDatePicker,
  BrowserFileViewer,
  BrowserWebPageView,
} from './browserViews';
import { createBrowserFiles } from './createBrowserFiles';

function listenToWindow<EventType extends Event>(
  eventNames: string[],
  listener: (event: EventType) => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, event => listener(event as EventType), {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}

function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

function createBrowserSharing(files: DeviceFiles): Sharing {
  async function downloadFile(file: ExportedFile) {
    const anchor = document.createElement('a');
    anchor.href = files.getUri(file.name);
    anchor.download = file.displayName;
    anchor.click();
    return 'completed' as const;
  }
  return {
    shareFile: downloadFile,
    saveFile: downloadFile,
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      return 'completed';
    },
    async printFile(file) {
      window.open(files.getUri(file.name));
    },
    copyText(text) {
      void navigator.clipboard.writeText(text);
    },
  };
}

/** `?link=` is the initial link, and a dropped PDF is "Open with Arzi". */
const browserLinks: Links = {
  async getInitialLink() {
    const url = new URLSearchParams(window.location.search).get('link');
    return url ? { kind: 'url', url } : null;
  },
  subscribe: listener =>
    listenToWindow<DragEvent>(['dragover', 'drop'], event => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (event.type === 'drop' && file) {
        listener({ kind: 'pdf', uri: URL.createObjectURL(file) });
      }
    }),
  openUrl: async url => window.open(url) !== null,
  openSettings: async () => console.info('The system settings would open.'),
};

const consoleNotifications: LocalNotifications = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  showNotification: async ({ title, body }) =>
    console.info(`Notification: ${title}\n${body}`),
  subscribeToPress: () => () => {},
  cancelAllNotifications: async () => {},
};

/** `namespace` separates the stored data of the two variants on one origin. */
export function createBrowserDevice(namespace: string): Device {
  const files = createBrowserFiles(namespace);
  return {
    storage: createBrowserStorage(namespace),
    connectivity: {
      subscribe(listener) {
        const reportState = () => listener(navigator.onLine);
        reportState();
        return listenToWindow(['online', 'offline'], reportState);
      },
    },
    files,
    sharing: createBrowserSharing(files),
    camera: browserCamera,
    gallery: browserGallery,
    links: browserLinks,
    notifications: consoleNotifications,
    lifecycle: {
      subscribe: listener =>
        listenToWindow(['visibilitychange'], () => listener(!document.hidden)),
    },
    appInfo: { version: '1.0.0', buildNumber: '1' },
    createId,
    WebPageView: BrowserWebPageView,
    FileViewer: BrowserFileViewer,
    DatePicker: BrowserDatePicker,
  };
}
