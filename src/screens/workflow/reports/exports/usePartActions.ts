import {
  createExportPartsQuery,
  exportPartSchema,
  type ExportPart,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components';
import { useAction, useDevice, useServices } from '../../../../hooks';
import { TEMPORARY_PREFIX } from '../../../../hooks/useLocalCopy';

export type PartActions = ReturnType<typeof usePartActions>;

/** Downloads one part at a time, so the phone never holds more than one in memory. */
export function usePartActions(exportId: string) {
  const { t } = useTranslation('reports');
  const { database, files } = useServices();
  const device = useDevice();
  const showToast = useToast();
  const [activePartId, setActivePartId] = useState<string>();
  const [savedPartIds, setSavedPartIds] = useState<string[]>([]);

  async function downloadPart({ id, name, contentType }: ExportPart) {
    setActivePartId(id);
    const localName = TEMPORARY_PREFIX + name;
    await files.downloadFile(id, localName);
    return { name: localName, displayName: name, mimeType: contentType };
  }

  /** Stops when the user cancels a system dialog. */
  async function saveParts(parts: ExportPart[]) {
    for (const part of parts) {
      const file = await downloadPart(part);
      const result = await device.sharing.saveFile(file);
      await device.files.removeFile(file.name);
      if (result === 'cancelled') {
        return;
      }
      setSavedPartIds(ids => [...ids, part.id]);
    }
    showToast(t('export.saved'));
  }

  /** After an interruption, it continues with the parts that are not yet saved. */
  async function saveAllParts() {
    const parts = await database.getDocuments(
      createExportPartsQuery(exportId),
      exportPartSchema,
    );
    const unsavedParts = parts.filter(({ id }) => !savedPartIds.includes(id));
    await saveParts(unsavedParts.length > 0 ? unsavedParts : parts);
  }

  const action = useAction(async (operation: () => Promise<unknown>) => {
    try {
      await operation();
    } finally {
      setActivePartId(undefined);
    }
  });

  return {
    isBusy: action.isBusy,
    errorMessage: action.errorMessage,
    activePartId,
    savedPartIds,
    saveAll: () => action.run(saveAllParts),
    save: (part: ExportPart) => action.run(() => saveParts([part])),
    share: (part: ExportPart) =>
      action.run(async () =>
        device.sharing.shareFile(await downloadPart(part)),
      ),
  };
}
