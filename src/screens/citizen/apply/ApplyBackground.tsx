import { useEarlierAnswers } from '../../../hooks/useEarlierAnswers';
import { useDraftStore } from '../../../hooks/useDrafts';
import { IncomingPdfSheet } from './IncomingPdfSheet';

/** Starts the draft sync, keeps earlier answers cached for offline prefill, and receives PDFs. */
export function ApplyBackground() {
  useDraftStore();
  useEarlierAnswers();
  return <IncomingPdfSheet />;
}
