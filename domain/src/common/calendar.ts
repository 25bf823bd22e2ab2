import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(
  locale: string,
  timeZone: string,
  month: '2-digit' | 'short' | 'long',
) {
  const cacheKey = `${locale} ${timeZone} ${month}`;
  const format =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      timeZone,
      year: 'numeric',
      month,
      day: 'numeric',
    });
  dateFormats.set(cacheKey, format);
  return format;
}

/** Returns the `YYYY-MM-DD` date on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const [month = '', day = '', year] = getDateFormat(
    'en-US',
    timeZone,
    '2-digit',
  )
    .format(instant)
    .split('/');
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  return lightFormat(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

/** Negative when `endDate` is before `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats `YYYY-MM-DD` in `language` with Latin digits, whatever the device's time zone. */
export function formatCalendarDate(
  calendarDate: string,
  language: string,
  month: 'short' | 'long' = 'long',
): string {
  return getDateFormat(`${language}-IN-u-nu-latn`, 'UTC', month).format(
    new Date(`${calendarDate}T00:00:00Z`),
  );
}
