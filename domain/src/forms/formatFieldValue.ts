import { formatCalendarDate } from '../common/calendar';
import { localizeText, type Language } from '../common/language';
import {
  convertRupeesToPaise,
  formatNumber,
  formatPaise,
} from '../common/money';
import { calendarDateSchema } from '../common/primitives';
import type { FormField } from '../definitions/schema';
import { getOwnValue, isRow, listRows } from './formValues';

const YES: Record<Language, string> = {
  en: 'Yes',
  hi: 'हाँ',
  mr: 'होय',
  ta: 'ஆம்',
};
const NO: Record<Language, string> = {
  en: 'No',
  hi: 'नहीं',
  mr: 'नाही',
  ta: 'இல்லை',
};

function formatRows(
  group: FormField,
  value: unknown,
  language: string,
): string {
  const columns = group.fields ?? [];
  return listRows(value)
    .map(row =>
      columns
        .map(column =>
          formatFieldValue(column, getOwnValue(row, column.key), language),
        )
        .filter(Boolean)
        .join(', '),
    )
    .join('\n');
}

function formatString(
  field: FormField,
  text: string,
  language: string,
): string {
  switch (field.type) {
    case 'date':
      return calendarDateSchema.safeParse(text).success
        ? formatCalendarDate(text, language)
        : text;
    case 'select':
      return localizeText(field.optionLabels?.[text], language) || text;
    case 'mobile':
      return text.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
    default:
      return text;
  }
}

/** A normalised value as people read it: '' when empty, and one line for each row of a group. */
export function formatFieldValue(
  field: FormField,
  value: unknown,
  language: string,
): string {
  if (value === undefined || value === null) {
    return '';
  }
  if (field.type === 'repeatingGroup') {
    return formatRows(field, value, language);
  }
  if (typeof value === 'boolean') {
    return localizeText(value ? YES : NO, language);
  }
  if (typeof value === 'number') {
    return field.numberFormat === 'rupees'
      ? formatPaise(convertRupeesToPaise(value))
      : formatNumber(value);
  }
  if (field.type === 'file' && isRow(value)) {
    return String(value.name);
  }
  return formatString(field, String(value), language);
}
