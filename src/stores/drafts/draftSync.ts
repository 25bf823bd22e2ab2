import {
  chooseSyncOperation,
  createDraftsQuery,
  draftSchema,
  FORMAT_VERSION,
  getDraftPath,
  getErrorCode,
  listAttachedFiles,
  remoteDraftSchema,
  type DraftRecord,
  type RemoteDraft,
  type SyncOperation,
} from '@arzi/domain';
import type { AccountScope } from '../accountScope';
import { getUploadStore } from '../uploadStore';
import type { DraftRecords } from './draftRecords';

/** Keystrokes within this delay share one transaction. */
const SYNC_DELAY_MS = 2_000;
const RETRY_DELAY_MS = 20_000;

/**
 * Syncs each draft in a transaction. The listener only says which drafts to look at,
 * because its snapshots can lag behind this phone's own transactions.
 */
export function createDraftSync(scope: AccountScope, records: DraftRecords) {
  const { uid, services, connectivity, dependencies } = scope;
  const { createId } = dependencies.device;
  const { getRecord, listRecords, setRecord, reportError } = records;
  const dueIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isStopped = false;

  async function pullDraft(id: string, remoteDraft: RemoteDraft | null) {
    const record = getRecord(id);
    if (remoteDraft === null) {
      await setRecord(id, null);
    } else if (remoteDraft.revision !== record?.baseRevision) {
      await setRecord(id, {
        formatVersion: FORMAT_VERSION,
        id,
        draft: draftSchema.parse(remoteDraft),
        baseRevision: remoteDraft.revision,
        writerId: record?.writerId ?? createId(),
        isDirty: false,
      });
    }
  }

  async function finishPush(pushedRecord: DraftRecord, baseRevision: number) {
    const { id, draft } = pushedRecord;
    const record = getRecord(id) ?? pushedRecord;
    const isDirty = record !== pushedRecord;
    await setRecord(id, draft && { ...record, baseRevision, isDirty });
    for (const file of listAttachedFiles(record.draft?.values ?? {})) {
      void getUploadStore(scope).startUpload(file);
    }
  }

  /** The other phone's version becomes a draft of its own before this one replaces it. */
  async function keepBothVersions(remoteDraft: RemoteDraft) {
    const copyId = createId();
    await setRecord(copyId, {
      formatVersion: FORMAT_VERSION,
      id: copyId,
      draft: draftSchema.parse({
        ...remoteDraft,
        id: copyId,
        hasConflict: true,
      }),
      baseRevision: 0,
      writerId: createId(),
      isDirty: true,
    });
    const record = getRecord(remoteDraft.id);
    if (record) {
      await setRecord(record.id, {
        ...record,
        draft: record.draft && { ...record.draft, hasConflict: true },
        baseRevision: remoteDraft.revision,
      });
    }
    dueIds.add(copyId).add(remoteDraft.id);
  }

  async function syncDraft(id: string) {
    const record = getRecord(id);
    let operation = 'pull' as SyncOperation;
    const remoteDraft = await services.database.transactDocument(
      getDraftPath(uid, id),
      remoteDraftSchema,
      current => {
        operation = chooseSyncOperation(record, current);
        if (!record || operation !== 'push') {
          return undefined;
        }
        const revision = (current?.revision ?? record.baseRevision) + 1;
        const { draft, writerId } = record;
        return draft && { ...draft, revision, writerId };
      },
    );
    if (isStopped) {
      return;
    }
    if (operation === 'push' && record) {
      await finishPush(record, remoteDraft?.revision ?? 0);
    } else if (operation === 'conflict' && remoteDraft) {
      await keepBothVersions(remoteDraft);
    } else if (getRecord(id) === record) {
      await pullDraft(id, remoteDraft);
    }
  }

  async function syncDueDrafts() {
    timer = undefined;
    isRunning = true;
    let delayMs = SYNC_DELAY_MS;
    for (const id of [...dueIds]) {
      if (isStopped || !connectivity.getState().isOnline) {
        break;
      }
      dueIds.delete(id);
      try {
        await syncDraft(id);
      } catch (error) {
        dueIds.add(id);
        delayMs = RETRY_DELAY_MS;
        if (!isStopped && getErrorCode(error) !== 'offline') {
          reportError(error);
        }
      }
    }
    isRunning = false;
    scheduleSync([], delayMs);
  }

  function scheduleSync(ids: string[], delayMs = SYNC_DELAY_MS) {
    ids.forEach(id => dueIds.add(id));
    const canSync = !isStopped && connectivity.getState().isOnline;
    if (canSync && dueIds.size > 0 && !isRunning) {
      timer ??= setTimeout(syncDueDrafts, delayMs);
    }
  }

  function scheduleChangedDrafts(remoteDrafts: RemoteDraft[]) {
    const revisionsById = new Map(
      remoteDrafts.map(draft => [draft.id, draft.revision]),
    );
    const ids = [...revisionsById.keys(), ...listRecords().map(({ id }) => id)];
    scheduleSync(
      ids.filter(id => revisionsById.get(id) !== getRecord(id)?.baseRevision),
      0,
    );
  }

  function startSync() {
    const dirtyRecords = listRecords().filter(record => record.isDirty);
    scheduleSync(dirtyRecords.map(({ id }) => id));
    scope.onDispose(connectivity.subscribe(() => scheduleSync([])));
    scope.onDispose(
      services.database.watchQuery(
        createDraftsQuery(uid),
        remoteDraftSchema,
        undefined,
        {
          onData: scheduleChangedDrafts,
          onUnreachable: () => undefined,
          onError: reportError,
        },
      ),
    );
  }

  scope.onDispose(() => {
    isStopped = true;
    clearTimeout(timer);
  });
  void records.recordsLoaded.then(() => !isStopped && startSync());

  return { scheduleSync };
}
