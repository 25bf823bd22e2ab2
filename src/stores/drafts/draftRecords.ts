import {
  draftRecordSchema,
  getLocalFileName,
  listAttachedFiles,
  type DraftRecord,
} from '@arzi/domain';
import { createStore } from 'zustand';
import type { AccountScope } from '../accountScope';

const KEY_PREFIX = 'draft/';

export interface SubmitResult {
  applicationId: string;
  claimCode?: string;
}

interface DraftState {
  isLoaded: boolean;
  recordsById: Record<string, DraftRecord>;
  /** The latest write to the phone's storage failed. */
  hasSaveFailed: boolean;
  /** By draft id, for the screen that waits for a queued submit. Never persisted. */
  submitResults: Record<string, SubmitResult>;
}

export type DraftRecords = ReturnType<typeof createDraftRecords>;

/** The phone's copies of the account's drafts, one storage key each. */
export function createDraftRecords({ storage, dependencies }: AccountScope) {
  const { device, crashReporter } = dependencies;
  const store = createStore<DraftState>(() => ({
    isLoaded: false,
    recordsById: {},
    hasSaveFailed: false,
    submitResults: {},
  }));
  const getRecord = (id: string) => store.getState().recordsById[id];
  const listRecords = () => Object.values(store.getState().recordsById);
  const reportError = (error: unknown) =>
    crashReporter.record(error, { source: 'drafts' });

  async function loadRecords() {
    const keys = await storage.listKeys(KEY_PREFIX);
    const records = await Promise.all(
      keys.map(key => storage.read(key, draftRecordSchema)),
    );
    const recordsById = Object.fromEntries(
      records.flatMap(record => (record ? [[record.id, record]] : [])),
    );
    store.setState({ recordsById });
  }

  /** Removes the local files of `oldRecord` that no draft references any more. */
  async function removeUnusedFiles(oldRecord: DraftRecord | undefined) {
    const usedIds = new Set(
      listRecords().flatMap(record => record.draft?.fileIds ?? []),
    );
    await Promise.all(
      listAttachedFiles(oldRecord?.draft?.values ?? {})
        .filter(file => !usedIds.has(file.id))
        .map(file => device.files.removeFile(getLocalFileName(file))),
    );
  }

  /** Updates the store at once, then the phone's storage. Null removes the record. */
  async function setRecord(id: string, record: DraftRecord | null) {
    const { [id]: oldRecord, ...otherRecords } = store.getState().recordsById;
    store.setState({
      recordsById: record ? { ...otherRecords, [id]: record } : otherRecords,
    });
    try {
      const key = KEY_PREFIX + id;
      await (record ? storage.write(key, record) : storage.remove(key));
      store.setState({ hasSaveFailed: false });
      await removeUnusedFiles(oldRecord).catch(reportError);
    } catch (error) {
      store.setState({ hasSaveFailed: true });
      reportError(error);
    }
  }

  const recordsLoaded = loadRecords()
    .catch(reportError)
    .then(() => store.setState({ isLoaded: true }));

  return {
    store,
    recordsLoaded,
    getRecord,
    listRecords,
    setRecord,
    reportError,
  };
}
