import type { FileRef, FormField } from '@arzi/domain';
import { createContext } from 'react';

export interface FileSuggestion {
  file: FileRef;
  /** Where the file comes from, in the user's language. */
  source: string;
}

/** Gives the earlier files that a field can attach again. */
export const FileSuggestionsContext = createContext<
  (field: FormField) => FileSuggestion[]
>(() => []);
