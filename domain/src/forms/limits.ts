import type { FormField } from '../definitions/schema';

/** No field holds more characters, whatever its `maxLength`. */
export const MAX_TEXT_LENGTH = 5000;
export const MAX_ROW_COUNT = 50;
const DEFAULT_TEXT_LENGTH = 500;
const DEFAULT_TEXTAREA_LENGTH = 2000;

/** The character limit of a text or textarea field. A `maxLength` of 0 means the default. */
export function getMaxLength(field: FormField): number {
  const defaultLength =
    field.type === 'textarea' ? DEFAULT_TEXTAREA_LENGTH : DEFAULT_TEXT_LENGTH;
  return Math.min(field.maxLength || defaultLength, MAX_TEXT_LENGTH);
}

export function getMaxRowCount(group: FormField): number {
  return typeof group.max === 'number'
    ? Math.min(group.max, MAX_ROW_COUNT)
    : MAX_ROW_COUNT;
}
