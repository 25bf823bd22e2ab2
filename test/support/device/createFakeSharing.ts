import type {
  DeviceFiles,
  ExportedFile,
  Sharing,
} from '../../../src/device/types';

type RecordedFile = ExportedFile & { bytes: Uint8Array };

export function createFakeSharing(files: DeviceFiles) {
  const controls = {
    sharedFiles: [] as RecordedFile[],
    savedFiles: [] as RecordedFile[],
    printedFiles: [] as RecordedFile[],
    sharedTexts: [] as string[],
    copiedTexts: [] as string[],
  };

  async function recordFile(records: RecordedFile[], file: ExportedFile) {
    records.push({ ...file, bytes: await files.readBytes(file.name) });
    return 'completed' as const;
  }

  const sharing: Sharing = {
    shareFile: file => recordFile(controls.sharedFiles, file),
    saveFile: file => recordFile(controls.savedFiles, file),
    async printFile(file) {
      await recordFile(controls.printedFiles, file);
    },
    async shareText(text) {
      controls.sharedTexts.push(text);
      return 'completed';
    },
    copyText(text) {
      controls.copiedTexts.push(text);
    },
  };

  return { sharing, controls };
}
