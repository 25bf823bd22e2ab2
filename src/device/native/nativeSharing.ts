import Clipboard from '@react-native-clipboard/clipboard';
import { PermissionsAndroid, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import type { ExportedFile, ExportResult, Sharing } from '../types';
import {
  ensureDirectory,
  fs,
  getFilePath,
  removePath,
  toFileUri,
} from './fileSystem';
import DocumentPrinter from './specs/NativeDocumentPrinter';
import { toError } from './toError';

const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/export`;
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|]/g;
/** From Android 10, writing to Downloads needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function getExportName(file: ExportedFile): string {
  return file.displayName.replace(RESERVED_CHARACTER_PATTERN, '-');
}

/**
 * Other apps show the name on disk, and react-native-share's Android provider
 * serves only the cache. Each export deletes the previous copy.
 */
async function copyForExport(file: ExportedFile): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${getExportName(file)}`;
  await removePath(EXPORT_DIRECTORY);
  await ensureDirectory(EXPORT_DIRECTORY);
  await fs.cp(getFilePath(file.name), path);
  return toFileUri(path);
}

async function openShareSheet(options: ShareOptions): Promise<ExportResult> {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success ? 'completed' : 'cancelled';
  } catch (error) {
    // "Save to Files" rejects on cancellation, whatever `failOnCancel` is.
    if (toError(error).message === 'CANCELLED') {
      return 'cancelled';
    }
    throw error;
  }
}

async function saveToDownloads(file: ExportedFile): Promise<ExportResult> {
  if (Number(Platform.Version) < SCOPED_STORAGE_API_LEVEL) {
    const status = await PermissionsAndroid.request(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (status !== 'granted') {
      return nativeSharing.shareFile(file);
    }
  }
  await ReactNativeBlobUtil.MediaCollection.copyToMediaStore(
    { name: getExportName(file), parentFolder: '', mimeType: file.mimeType },
    'Download',
    getFilePath(file.name),
  );
  return 'completed';
}

export const nativeSharing: Sharing = {
  shareFile: async file =>
    openShareSheet({ url: await copyForExport(file), type: file.mimeType }),
  shareText: text => openShareSheet({ message: text }),
  saveFile: async file =>
    Platform.OS === 'android'
      ? saveToDownloads(file)
      : openShareSheet({ url: await copyForExport(file), saveToFiles: true }),
  printFile: async file =>
    DocumentPrinter.printPdf(getFilePath(file.name), getExportName(file)),
  copyText: text => Clipboard.setString(text),
};
