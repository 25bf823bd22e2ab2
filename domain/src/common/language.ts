import { z } from 'zod';

export const LANGUAGES = ['en', 'hi', 'mr', 'ta'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  mr: 'मराठी',
  ta: 'தமிழ்',
};

const MAX_LABEL_LENGTH = 1000;

/** A map from language code to text. */
export const localizedTextSchema = z.record(
  z.string().regex(/^[a-z]{2,3}$/),
  z.string().max(MAX_LABEL_LENGTH),
);
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Returns the text in `language`, else in English, else in any language that has one. */
export function localizeText(
  text: LocalizedText | undefined,
  language: string,
): string {
  return (
    text?.[language] ||
    text?.en ||
    Object.values(text ?? {}).find(Boolean) ||
    ''
  );
}
