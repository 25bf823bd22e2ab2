import {
  LANGUAGES,
  localizeText,
  type Language,
  type LocalizedText,
  type Tenant,
} from '@arzi/domain';

export const LANGUAGE_LABELS: Record<Language, string> = {
  en: 'English',
  hi: 'Hindi',
  mr: 'Marathi',
  ta: 'Tamil',
};

/** English, which every text falls back to, then the tenant's other languages. */
export function listTextLanguages({
  languages,
}: Pick<Tenant, 'languages'>): Language[] {
  return LANGUAGES.filter(
    language => language === 'en' || languages.includes(language),
  );
}

export function formatText(text: LocalizedText | undefined): string {
  return localizeText(text, 'en');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatInstant(instant: string, { timeZone }: Tenant): string {
  return new Date(instant).toLocaleString('en-IN', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
}
