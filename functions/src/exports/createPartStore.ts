import { randomUUID } from 'node:crypto';
import {
  ArziError,
  MAX_PART_BYTES,
  exportPartSchema,
  type DataExport,
  type ExportPart,
} from '@arzi/domain';
import type { Context } from '../core/context';
import { saveFile } from '../files/fileStore';

const CONTENT_TYPES = {
  csv: 'text/csv',
  zip: 'application/zip',
  json: 'application/json',
};

export type PartStore = ReturnType<typeof createPartStore>;

/**
 * Saves the files of one attempt at one step. Their ids are random, so a failed attempt
 * leaves only files that no export lists, which the file clean-up deletes.
 */
export function createPartStore(context: Context, dataExport: DataExport) {
  const parts: ExportPart[] = [];
  const getNextNumber = () => dataExport.partCount + parts.length + 1;

  async function savePart(
    baseName: string,
    extension: keyof typeof CONTENT_TYPES,
    bytes: Uint8Array,
  ): Promise<void> {
    const name = `${baseName}.${extension}`;
    if (bytes.length > MAX_PART_BYTES) {
      throw new ArziError(
        'limit-exceeded',
        `Part ${name} has ${bytes.length} bytes, above the limit of ${MAX_PART_BYTES}`,
      );
    }
    const file = await saveFile(
      context,
      {
        id: randomUUID(),
        purpose: 'export',
        ownerUid: dataExport.requestedByUid,
        name,
        contentType: CONTENT_TYPES[extension],
        applicationIds: [],
      },
      bytes,
    );
    parts.push(exportPartSchema.parse({ ...file, number: getNextNumber() }));
  }

  return {
    parts,
    savePart,
    saveNumberedPart: (
      baseName: string,
      extension: keyof typeof CONTENT_TYPES,
      bytes: Uint8Array,
    ) =>
      savePart(
        `${baseName}-${String(getNextNumber()).padStart(4, '0')}`,
        extension,
        bytes,
      ),
  };
}
