// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;
/** Direction overrides can disguise text on a certificate. Joiners are not in this set. */
const FORMAT_CHARACTERS = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
const BLANK_TEXT = /^[\s\u200c-\u200f]*$/;

/** Returns NFC text with Unix line ends, single spaces and no invisible controls. */
export function normalizeText(text: string, isMultiline: boolean): string {
  const visibleText = text
    .replace(CONTROL_CHARACTERS, '')
    .replace(FORMAT_CHARACTERS, '');
  if (BLANK_TEXT.test(visibleText)) {
    return '';
  }
  const spacedText = isMultiline
    ? visibleText.replace(/\r\n?/g, '\n').replace(/[^\S\n]+/g, ' ')
    : visibleText.replace(/\s+/g, ' ');
  return spacedText.trim().normalize('NFC');
}
