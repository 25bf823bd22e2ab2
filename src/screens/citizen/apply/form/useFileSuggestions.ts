import { getDocumentStatus } from '@arzi/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { FileSuggestions } from '../../../../components/form';
import { useAccountStore, useClock } from '../../../../hooks';
import { useEarlierAnswers } from '../../../../hooks/useEarlierAnswers';
import { getDocumentStore } from '../../../../stores/documentStore';

const MAX_DOCUMENT_COUNT = 4;

/** The account holder's earlier annexures and valid certificates. A walk-in is offered none. */
export function useFileSuggestions(isWalkIn: boolean): FileSuggestions | null {
  const clock = useClock();
  const { filesByReuseKey } = useEarlierAnswers();
  const documentsById = useStore(
    useAccountStore(getDocumentStore),
    state => state.documentsById,
  );

  return useMemo(() => {
    const issuedDocuments = Object.values(documentsById ?? {})
      .filter(({ kind }) => kind === 'certificate' || kind === 'licence')
      .filter(document => getDocumentStatus(document, clock.now()) === 'valid')
      .sort((first, second) => second.issuedOn.localeCompare(first.issuedOn))
      .slice(0, MAX_DOCUMENT_COUNT);
    return isWalkIn ? null : { filesByReuseKey, issuedDocuments };
  }, [isWalkIn, filesByReuseKey, documentsById, clock]);
}
