import { LANGUAGES, type Language, type LocalizedText } from '@arzi/domain';
import en from './en.json';
import hi from './hi.json';
import mr from './mr.json';
import ta from './ta.json';

export type DocumentTexts = typeof en;

/** The fixed wording of PDFs and of the verification page. */
export const DOCUMENT_TEXTS: Record<Language, DocumentTexts> = {
  en,
  hi,
  mr,
  ta,
};

export function createLocalizedText(
  getText: (language: Language) => string,
): LocalizedText {
  return Object.fromEntries(
    LANGUAGES.map(language => [language, getText(language)]),
  );
}
