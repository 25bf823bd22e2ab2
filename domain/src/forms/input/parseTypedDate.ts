import { z } from 'zod';
import { normalizeNumericText } from './normalizeDigits';

const DAY_FIRST_DATE = /^(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+([12]\d{3})$/;
const YEAR_FIRST_DATE = /^([12]\d{3})[./-](\d{1,2})[./-](\d{1,2})$/;
/** Numeric keypads may have no separator key. */
const UNSEPARATED_DATE = /^(\d{2})(\d{2})((?:19|20)\d{2})$/;

function toCalendarDate(year = '', month = '', day = ''): string | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}

/**
 * Reads a day-first or ISO date as YYYY-MM-DD. Returns null for a date that
 * does not exist and for a two-digit year, whose century would be a guess.
 */
export function parseTypedDate(text: string): string | null {
  const dateText = normalizeNumericText(text);
  const yearFirst = YEAR_FIRST_DATE.exec(dateText);
  if (yearFirst) {
    return toCalendarDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dayFirst =
    DAY_FIRST_DATE.exec(dateText) ?? UNSEPARATED_DATE.exec(dateText);
  return dayFirst && toCalendarDate(dayFirst[3], dayFirst[2], dayFirst[1]);
}
