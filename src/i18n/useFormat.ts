import {
  formatCalendarDate,
  formatNumber,
  formatPaise,
  localizeText,
  type Language,
  type LocalizedText,
} from '@arzi/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

function createFormat(language: Language, t: TFunction) {
  // Marathi defaults to Devanagari digits; the app shows Latin digits everywhere.
  const locale = `${language}-IN-u-nu-latn`;

  function formatInstant(instant: string, options: Intl.DateTimeFormatOptions) {
    return new Date(instant).toLocaleString(locale, options);
  }

  function formatTime(instant: string) {
    return formatInstant(instant, { hour: 'numeric', minute: '2-digit' });
  }

  function formatRelativeDay(instant: string, now = new Date()) {
    switch (differenceInCalendarDays(new Date(instant), now)) {
      case -1:
        return t('yesterday');
      case 0:
        return t('today');
      case 1:
        return t('tomorrow');
      default:
        return formatInstant(instant, {
          day: 'numeric',
          month: 'short',
          year: 'numeric',
        });
    }
  }

  function formatFileSize(byteCount: number) {
    return byteCount < BYTES_PER_MEGABYTE
      ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
      : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  }

  return {
    language,
    money: formatPaise,
    number: formatNumber,
    calendarDate: (date: string, month?: 'short' | 'long') =>
      formatCalendarDate(date, language, month),
    date: (instant: string) =>
      formatInstant(instant, {
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
    shortDate: (instant: string) =>
      formatInstant(instant, { day: 'numeric', month: 'short' }),
    time: formatTime,
    dateTime: (instant: string) =>
      `${formatInstant(instant, { day: 'numeric', month: 'long' })}, ${formatTime(instant)}`,
    relativeDay: formatRelativeDay,
    fileSize: formatFileSize,
    localize: (text: LocalizedText | undefined) => localizeText(text, language),
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Formatters for the current language. An `instant` is an ISO 8601 string. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormat(language, t), [language, t]);
}
