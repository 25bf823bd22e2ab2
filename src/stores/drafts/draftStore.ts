import { FORMAT_VERSION, listAttachedFiles, type Draft } from '@arzi/domain';
import { defineAccountStore } from '../accountScope';
import { createDraftRecords, type SubmitResult } from './draftRecords';
import { createDraftSync } from './draftSync';

export type NewDraft = Pick<
  Draft,
  | 'tenantId'
  | 'serviceId'
  | 'version'
  | 'values'
  | 'mode'
  | 'walkIn'
  | 'eligibilityAnswers'
>;

/** The account's drafts. A change is stored on the phone first, and synced when online. */
export const getDraftStore = defineAccountStore(scope => {
  const { device, clock } = scope.dependencies;
  const records = createDraftRecords(scope);
  const { scheduleSync } = createDraftSync(scope, records);
  const { store, getRecord } = records;

  async function saveDraft(id: string, draft: Draft | null) {
    scheduleSync([id]);
    await records.setRecord(id, {
      formatVersion: FORMAT_VERSION,
      id,
      baseRevision: getRecord(id)?.baseRevision ?? 0,
      writerId: getRecord(id)?.writerId ?? device.createId(),
      isDirty: true,
      draft: draft && {
        ...draft,
        fileIds: listAttachedFiles(draft.values).map(file => file.id),
        updatedAt: clock.now().toISOString(),
      },
    });
  }

  /** A refused submit of the draft has nothing left to fix. */
  async function discardOutboxItems(id: string) {
    const { items } = scope.outbox.store.getState();
    await Promise.all(
      items.filter(item => item.groupKey === id).map(scope.outbox.discardItem),
    );
  }

  return {
    store,
    discardOutboxItems,
    createDraft(newDraft: NewDraft): string {
      const id = device.createId();
      void saveDraft(id, {
        ...newDraft,
        formatVersion: FORMAT_VERSION,
        id,
        fileIds: [],
        deliveryMode: null,
        identity: null,
        signature: null,
        isEdited: newDraft.walkIn !== null,
        hasConflict: false,
        updatedAt: clock.now().toISOString(),
      });
      return id;
    },
    updateDraft(id: string, changes: Partial<Draft>) {
      const draft = getRecord(id)?.draft;
      if (draft) {
        void saveDraft(id, { ...draft, ...changes, isEdited: true });
      }
    },
    async discardDraft(id: string) {
      await Promise.all([saveDraft(id, null), discardOutboxItems(id)]);
    },
    async completeDraft(id: string, result: SubmitResult) {
      await records.recordsLoaded;
      store.setState(({ submitResults }) => ({
        submitResults: { ...submitResults, [id]: result },
      }));
      await saveDraft(id, null);
    },
  };
});
