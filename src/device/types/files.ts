/**
 * App-private files, addressed by name. Persist the name, never the URI: iOS
 * moves the app's container on an update. A name is one path segment, and its
 * extension (`.pdf`, `.jpg`) gives other apps the file's type.
 */
export interface DeviceFiles {
  /** Copies a URI from the camera, the gallery or another app. */
  importFile(sourceUri: string, name: string): Promise<void>;
  hasFile(name: string): Promise<boolean>;
  getSizeBytes(name: string): Promise<number>;
  /** Lowercase hexadecimal. */
  getSha256(name: string): Promise<string>;
  /** Valid for this process only; usable as an `Image` source. */
  getUri(name: string): string;
  /**
   * The request body that sends the file's raw bytes. Pass it to axios with a
   * `Content-Type` header and an identity `transformRequest`, because the
   * default transform would serialise React Native's `{ uri }` body as JSON.
   */
  getUploadBody(name: string): Promise<object>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Replaces any file of that name. An interrupted write leaves no partial file. */
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  listNames(): Promise<string[]>;
  /** Resolves when the file does not exist. */
  removeFile(name: string): Promise<void>;
}

export interface ExportedFile {
  /** The name in `DeviceFiles`. */
  name: string;
  /** The file name that the user sees, with its extension. */
  displayName: string;
  mimeType: string;
}

export type ExportResult = 'completed' | 'cancelled';

/** Each method rejects when the system cannot do it. */
export interface Sharing {
  shareFile(file: ExportedFile): Promise<ExportResult>;
  shareText(text: string): Promise<ExportResult>;
  /** Saves to Downloads on Android and through "Save to Files" on iOS. */
  saveFile(file: ExportedFile): Promise<ExportResult>;
  /** Opens the system's print dialog for a PDF. */
  printFile(file: ExportedFile): Promise<void>;
  copyText(text: string): void;
}
