import {
  applicationSchema,
  createApplicationGroupQuery,
  searchApplications,
  type Application,
  type ApplicationGroup,
  type Draft,
} from '@arzi/domain';
import { useLiveQuery, useOutboxItems, useSession } from '../../../hooks';
import { useDrafts } from '../../../hooks/useDrafts';

type ApplicationListItem =
  { key: string; draft: Draft } | { key: string; application: Application };

/** A draft needs the applicant until its submit is queued. */
function useGroupDrafts(group: ApplicationGroup): Draft[] {
  const outboxItems = useOutboxItems();
  return useDrafts().filter(draft => {
    const isQueued = outboxItems.some(
      item => item.groupKey === draft.id && item.status === 'pending',
    );
    return group === 'all' || group === (isQueued ? 'inProgress' : 'needsYou');
  });
}

/** Drafts first, then applications. A search covers applications only. */
export function useApplicationList(
  group: ApplicationGroup,
  searchText: string,
) {
  const isSearching = searchText !== '';
  const drafts = useGroupDrafts(group);
  const spec = createApplicationGroupQuery(useSession().uid, group);
  const pagedQuery = useLiveQuery(spec, applicationSchema);
  // Firestore cannot match part of a text, so a search loads the whole group.
  const wholeQuery = useLiveQuery(
    isSearching && pagedQuery.hasMore ? spec : null,
    applicationSchema,
    { pageSize: Infinity },
  );
  const applications = searchApplications(
    wholeQuery.data ?? pagedQuery.data ?? [],
    searchText,
  );
  const items: ApplicationListItem[] = [
    ...(isSearching ? [] : drafts).map(draft => ({ key: draft.id, draft })),
    ...applications.map(application => ({ key: application.id, application })),
  ];
  return {
    resource: pagedQuery,
    listProps: {
      ...pagedQuery.listProps,
      items,
      isLoading: pagedQuery.isLoading || wholeQuery.isLoading,
      errorMessage: pagedQuery.errorMessage ?? wholeQuery.errorMessage,
    },
  };
}
