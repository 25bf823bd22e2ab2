import { getLocalFileName, type FileRef } from '@arzi/domain';
import { useCallback, useEffect } from 'react';
import type { DeviceFiles } from '../device/types';
import { getSavedPdfName } from '../stores/documentStore';
import { useAppCore, useDevice, useServices } from './useAppCore';

export const TEMPORARY_PREFIX = 'viewer-';

/** Returns a function that gives a file's local name, downloading a temporary copy if there is none. */
export function useLocalCopy() {
  const { files } = useDevice();
  const services = useServices();

  return useCallback(
    async (file: Pick<FileRef, 'id' | 'contentType'>): Promise<string> => {
      const attachedName = getLocalFileName(file);
      const temporaryName = TEMPORARY_PREFIX + attachedName;
      const names = [attachedName, getSavedPdfName(file.id), temporaryName];
      for (const name of names) {
        if (await files.hasFile(name)) {
          return name;
        }
      }
      await services.files.downloadFile(file.id, temporaryName);
      return temporaryName;
    },
    [files, services],
  );
}

export async function removeTemporaryCopies(files: DeviceFiles) {
  const names = await files.listNames();
  await Promise.all(
    names
      .filter(name => name.startsWith(TEMPORARY_PREFIX))
      .map(name => files.removeFile(name)),
  );
}

/** Removes the temporary copies that earlier sessions left. Call it once per session. */
export function useTemporaryCopyCleanUp(): void {
  const { device, crashReporter } = useAppCore().dependencies;

  useEffect(() => {
    removeTemporaryCopies(device.files).catch(error =>
      crashReporter.record(error, { source: 'documents' }),
    );
  }, [device, crashReporter]);
}
