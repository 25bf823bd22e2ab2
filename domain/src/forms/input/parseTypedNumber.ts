import { normalizeNumericText } from './normalizeDigits';

/** A double holds every decimal of this many digits exactly enough to print it back. */
const MAX_DIGIT_COUNT = 15;

const CURRENCY = '(?:₹|₨|rs\\.?|inr|रु\\.?|रू\\.?|ரூ\\.?)';
const CURRENCY_PREFIX = new RegExp(`^(-?) ?${CURRENCY} ?`, 'i');
const CURRENCY_SUFFIX = new RegExp(` ?(?:/-|${CURRENCY})$`, 'i');

const UNGROUPED = '\\d*';
const WESTERN_GROUPING = '[1-9]\\d{0,2}(?:[, ]\\d{3})+';
const INDIAN_GROUPING = '[1-9]\\d?(?:[, ]\\d{2})+[, ]\\d{3}';
const DECIMAL_NUMBER = new RegExp(
  `^[+-]?(?:${UNGROUPED}|${WESTERN_GROUPING}|${INDIAN_GROUPING})(?:\\.\\d*)?$`,
);

/**
 * Reads a number in any Indian script, with Indian or Western grouping and an
 * optional rupee marker. Returns null for anything else, such as "12,50".
 */
export function parseTypedNumber(text: string): number | null {
  const numberText = normalizeNumericText(text)
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '');
  const digitCount = numberText.replace(/\D/g, '').length;
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) {
    return null;
  }
  if (!DECIMAL_NUMBER.test(numberText)) {
    return null;
  }
  const value = Number(numberText.replace(/[, ]/g, ''));
  // "-0" reads as negative zero, which would print with its sign.
  return value === 0 ? 0 : value;
}
