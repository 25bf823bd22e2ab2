import { documentSchema } from '@arzi/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getDocumentStore } from '../stores/documentStore';
import { useAccountStore } from './useAppCore';
import { useLiveDocument } from './useLiveDocument';

/** The live document, or the copy saved on the phone while the server has not answered. */
export function useIssuedDocument(documentId: string) {
  const store = useAccountStore(getDocumentStore);
  const saved = useStore(store, state => state.documentsById?.[documentId]);
  const resource = useLiveDocument(`documents/${documentId}`, documentSchema);
  const isSaved = saved !== undefined;
  const current = resource.savedAt === undefined ? resource.data : null;

  useEffect(() => {
    if (isSaved && current) {
      // On failure the earlier copy stays, and My documents updates it later.
      store
        .getState()
        .saveDocument(current)
        .catch(() => {});
    }
  }, [store, isSaved, current]);

  return { resource, isSaved, document: current ?? saved ?? resource.data };
}
