import type { FileRef } from '@arzi/domain';
import { createStore } from 'zustand';
import { defineAccountStore } from './accountScope';

/** A file field that is on screen. */
export interface PdfTarget {
  id: string;
  label: string;
  attachFile(file: FileRef): void;
}

interface IncomingPdfState {
  /** False in a variant that is not registered to open PDFs. */
  isListening: boolean;
  targets: PdfTarget[];
  /** The target whose PDF tile was pressed last. */
  waitingId: string | null;
}

/** Connects "Open with Arzi" to the file fields on screen. */
export const getIncomingPdfStore = defineAccountStore(() => {
  const store = createStore<IncomingPdfState>(() => ({
    isListening: false,
    targets: [],
    waitingId: null,
  }));

  return {
    store,
    /** Returns the function that removes `target`. */
    addTarget(target: PdfTarget) {
      store.setState(({ targets }) => ({ targets: [...targets, target] }));
      return () =>
        store.setState(({ targets }) => ({
          targets: targets.filter(other => other !== target),
        }));
    },
    setWaitingTarget: (waitingId: string | null) =>
      store.setState({ waitingId }),
  };
});
