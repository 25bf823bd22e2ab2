export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied';

/** Also satisfies Firebase Auth's `getReactNativePersistence`. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** Reports the current state soon after subscribing, then each update. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type IncomingLink =
  /** `arzi://…` or `arzidesk://…`. */
  | { kind: 'url'; url: string }
  /** "Open with Arzi". Import it at once: the read grant is temporary. */
  | { kind: 'pdf'; uri: string };

export interface Links {
  /** The link that started the process, if any. */
  getInitialLink(): Promise<IncomingLink | null>;
  subscribe(listener: (link: IncomingLink) => void): Unsubscribe;
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The category name in Android's settings, in the user's language. */
  channelName: string;
  data: Record<string, string>;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** The first listener also receives the press that started the process. */
  subscribeToPress(
    listener: (data: LocalNotification['data']) => void,
  ): Unsubscribe;
  cancelAllNotifications(): Promise<void>;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AppInfo {
  version: string;
  buildNumber: string;
}
