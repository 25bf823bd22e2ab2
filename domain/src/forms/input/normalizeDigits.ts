/** Code point of zero in each supported script. One to nine follow it. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Urdu, Kashmiri and Sindhi
  0x0966, // Devanagari
  0x09e6, // Bengali and Assamese
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0f20, // Tibetan
  0x1946, // Limbu
  0x1c40, // Lepcha
  0x1c50, // Ol Chiki
  0xabf0, // Meetei Mayek
  0xff10, // Fullwidth
];

const ASCII_DIGIT_BY_CHARACTER = new Map(
  ZERO_CODE_POINTS.flatMap(zeroCodePoint =>
    Array.from({ length: 10 }, (_, digit): [string, string] => [
      String.fromCharCode(zeroCodePoint + digit),
      String(digit),
    ]),
  ),
);

/** Zero-width and direction marks, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Replaces the digits of every Indian script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(
    /[\u0660-\uff19]/g,
    character => ASCII_DIGIT_BY_CHARACTER.get(character) ?? character,
  );
}

/** Prepares a number, date or identifier for parsing: ASCII digits, dashes and spaces. */
export function normalizeNumericText(text: string): string {
  return normalizeDigits(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
