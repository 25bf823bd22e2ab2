import type { Draft } from '@arzi/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getDraftStore } from '../stores/drafts/draftStore';
import { useAccountStore } from './useAppCore';
import { useCatalogue } from './useCatalogue';

export function useDraftStore() {
  return useAccountStore(getDraftStore);
}

/** The current tenant's drafts, newest first. A queued submit is still a draft. */
export function useDrafts(): Draft[] {
  const { tenantId } = useCatalogue();
  return useStore(
    useDraftStore().store,
    useShallow(({ recordsById }) =>
      Object.values(recordsById)
        .flatMap(({ draft }) => (draft?.tenantId === tenantId ? [draft] : []))
        .sort((first, second) =>
          second.updatedAt.localeCompare(first.updatedAt),
        ),
    ),
  );
}
