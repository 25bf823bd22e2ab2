const JOINERS = /\u200c|\u200d/g;

/** Folds case, spacing and joiners, so that text matches however it was typed. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(JOINERS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
