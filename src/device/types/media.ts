import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './system';

/** A picked `uri` is a temporary, downsized JPEG; pass it to `importFile`. */
export type PhotoResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed'; error: Error };

export interface CameraHandle {
  /** Resolves to the URI of a temporary, downsized JPEG. */
  takePhoto(): Promise<string>;
}

export type CameraFailure =
  { reason: 'no_camera' } | { reason: 'failed'; error: Error };

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onUnavailable(failure: CameraFailure): void;
}

export interface QrScannerViewProps {
  /** False pauses the camera. */
  isActive: boolean;
  /** Called again for each frame in which a code is visible. */
  onScan(content: string): void;
  onUnavailable(failure: CameraFailure): void;
}

/** Both views fill their parent, draw no controls and need the permission. */
export interface DeviceCamera {
  requestPermission(): Promise<PermissionStatus>;
  CameraView: ComponentType<CameraViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
}

export interface Gallery {
  /** Opens the system picker, which needs no permission. */
  pickPhoto(): Promise<PhotoResult>;
}

export interface FileViewerProps {
  /** From `DeviceFiles.getUri`. */
  uri: string;
  mimeType: 'application/pdf' | 'image/jpeg';
  accessibilityLabel: string;
  onError(error: Error): void;
}

export interface WebPageViewProps {
  url: string;
  /** A navigation to a URL with this prefix is stopped and reported. */
  returnUrlPrefix: string;
  onReturn(url: string): void;
  /** A non-HTTP link such as `upi://` was handed to the system. */
  onExternalLink?(link: { url: string; isOpened: boolean }): void;
  onLoadEnd?(): void;
  onError(error: Error): void;
}

/** Every date is a calendar date, `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}
