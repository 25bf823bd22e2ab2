import {
  applicationSchema,
  ArziError,
  createDeliveredApplicationsQuery,
  type IssuedDocument,
} from '@arzi/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getDocumentStore } from '../stores/documentStore';
import { useAccountStore, useIsOnline } from './useAppCore';
import { useErrorMessage } from './useErrorMessage';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

const OFFLINE_ERROR = new ArziError('offline', 'A document is not saved yet');

function sortNewestFirst(documents: IssuedDocument[]) {
  return documents.sort((first, second) =>
    second.issuedOn.localeCompare(first.issuedOn),
  );
}

/**
 * Saves the account's issued documents on the phone, and lists them. With `all`, the
 * saved ones are read again too, which picks up a revocation or a redemption.
 */
export function useSavedDocuments(syncScope: 'missing' | 'all') {
  const { uid } = useSession();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const store = useAccountStore(getDocumentStore);
  const documentsById = useStore(store, state => state.documentsById);
  const applications = useLiveQuery(
    createDeliveredApplicationsQuery(uid),
    applicationSchema,
  );
  const [syncError, setSyncError] = useState<unknown>(null);
  const [refreshCount, setRefreshCount] = useState(0);

  const issuedIds = (applications.data ?? [])
    .filter(application => application.kind === 'service')
    .flatMap(application => application.documentIds.output ?? []);
  const joinedIds = issuedIds.join();
  const isLoaded = documentsById !== undefined;

  useEffect(() => {
    if (!isOnline || !isLoaded || joinedIds === '') {
      return;
    }
    const state = store.getState();
    const dueIds = joinedIds
      .split(',')
      .filter(id => syncScope === 'all' || !state.documentsById?.[id]);
    setSyncError(null);
    Promise.all(dueIds.map(state.fetchDocument)).catch(setSyncError);
  }, [store, joinedIds, isOnline, isLoaded, syncScope, refreshCount]);

  const documents = sortNewestFirst(Object.values(documentsById ?? {}));
  const error = applications.error ?? syncError;
  const isIncomplete = issuedIds.some(id => !documentsById?.[id]);
  const isKnownEmpty = isLoaded && applications.data && !isIncomplete;
  const isUnavailable = !isOnline && isIncomplete;
  const failure = isUnavailable ? OFFLINE_ERROR : error;

  function refresh() {
    applications.refresh();
    setRefreshCount(count => count + 1);
  }

  return {
    items: documents.length > 0 || isKnownEmpty ? documents : undefined,
    isLoading: !isKnownEmpty && !failure,
    errorMessage:
      failure && (isOnline || documents.length === 0)
        ? getErrorMessage(failure)
        : undefined,
    onRetry: refresh,
    onRefresh: refresh,
    onEndReached: applications.loadMore,
  };
}
