import type { ComponentType } from 'react';
import type { DeviceFiles, Sharing } from './files';
import type {
  DatePickerProps,
  DeviceCamera,
  FileViewerProps,
  Gallery,
  WebPageViewProps,
} from './media';
import type {
  AppInfo,
  AppLifecycle,
  Connectivity,
  KeyValueStorage,
  Links,
  LocalNotifications,
} from './system';

export type * from './files';
export type * from './media';
export type * from './system';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface Device {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  files: DeviceFiles;
  sharing: Sharing;
  camera: DeviceCamera;
  gallery: Gallery;
  links: Links;
  notifications: LocalNotifications;
  lifecycle: AppLifecycle;
  appInfo: AppInfo;
  /** 32 lowercase hexadecimal characters from a secure random source. */
  createId(): string;
  /** Fills its parent. */
  WebPageView: ComponentType<WebPageViewProps>;
  /** Fills its parent, with pinch to zoom. */
  FileViewer: ComponentType<FileViewerProps>;
  /** A modal picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
