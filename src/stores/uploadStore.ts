import type { ArziError, FileRef } from '@arzi/domain';
import { createStore } from 'zustand';
import { toArziError } from '../services/serviceErrors';
import { defineAccountStore } from './accountScope';

type Upload =
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded' }
  | { status: 'failed'; error: ArziError };

export type UploadStore = ReturnType<typeof getUploadStore>;

/** Uploads files as they are attached. The outbox sends those still pending at submit. */
export const getUploadStore = defineAccountStore(({ services }) => {
  const store = createStore<Record<string, Upload | undefined>>(() => ({}));
  const getStatus = (file: FileRef) => store.getState()[file.id]?.status;

  return {
    store,
    async startUpload(file: FileRef) {
      if (getStatus(file) === 'uploading' || getStatus(file) === 'uploaded') {
        return;
      }
      const setUpload = (upload: Upload) =>
        store.setState({ [file.id]: upload });
      setUpload({ status: 'uploading', progress: 0 });
      try {
        await services.files.uploadFile(file, progress =>
          setUpload({ status: 'uploading', progress }),
        );
        setUpload({ status: 'uploaded' });
      } catch (error) {
        setUpload({ status: 'failed', error: toArziError(error) });
      }
    },
    listPendingFiles: (files: FileRef[]) =>
      files.filter(file => getStatus(file) !== 'uploaded'),
  };
});
