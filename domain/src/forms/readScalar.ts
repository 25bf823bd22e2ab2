import { z } from 'zod';
import type { FormField } from '../definitions/schema';
import { fileRefSchema } from '../model/files';
import type { FieldError } from './fieldError';
import { normalizeText } from './input/normalizeText';
import { parseMobileNumber } from './input/parseMobileNumber';
import { parseTypedDate } from './input/parseTypedDate';
import { parseTypedNumber } from './input/parseTypedNumber';
import { MAX_TEXT_LENGTH, getMaxLength } from './limits';

/** A value, an error, or neither when the input is empty. */
interface ScalarReading {
  value?: unknown;
  error?: FieldError;
}

const EMPTY: ScalarReading = {};
/** Longer input is refused before any normalisation. */
const MAX_INPUT_LENGTH = 4 * MAX_TEXT_LENGTH;
const emailSchema = z.email().max(254);

function readText(field: FormField, text: string): ScalarReading {
  const maxLength = getMaxLength(field);
  return text.length > maxLength
    ? { error: { code: 'too-long', maxLength } }
    : { value: text };
}

function readNumber(field: FormField, value: number | null): ScalarReading {
  const { numberFormat, max } = field;
  const min = field.min ?? (numberFormat === 'rupees' ? 0 : undefined);
  if (value === null || !(Math.abs(value) <= Number.MAX_SAFE_INTEGER)) {
    return { error: { code: 'invalid-number' } };
  }
  if (numberFormat === 'integer' && !Number.isInteger(value)) {
    return { error: { code: 'not-integer' } };
  }
  if (numberFormat === 'rupees' && Number(value.toFixed(2)) !== value) {
    return { error: { code: 'too-many-decimals' } };
  }
  if (typeof min === 'number' && value < min) {
    return { error: { code: 'below-min', min } };
  }
  if (typeof max === 'number' && value > max) {
    return { error: { code: 'above-max', max } };
  }
  return { value };
}

function readDate(
  field: FormField,
  text: string,
  today: string,
): ScalarReading {
  const value = parseTypedDate(text);
  const min = field.min === 'today' ? today : field.min;
  const max = field.max === 'today' ? today : field.max;
  if (value === null) {
    return { error: { code: 'invalid-date' } };
  }
  if (typeof min === 'string' && value < min) {
    return { error: { code: 'too-early', min } };
  }
  if (typeof max === 'string' && value > max) {
    return { error: { code: 'too-late', max } };
  }
  return { value };
}

function readOption({ options = [] }: FormField, text: string): ScalarReading {
  const value = options.includes(text)
    ? text
    : options.find(option => normalizeText(option, false) === text);
  return value ? { value } : { error: { code: 'invalid-option' } };
}

function readMobile(text: string): ScalarReading {
  const value = parseMobileNumber(text);
  return value ? { value } : { error: { code: 'invalid-mobile' } };
}

function readEmail(text: string): ScalarReading {
  return emailSchema.safeParse(text).success
    ? { value: text.toLowerCase() }
    : { error: { code: 'invalid-email' } };
}

function readFile(input: unknown): ScalarReading {
  const { data: value } = fileRefSchema.safeParse(input);
  return value ? { value } : { error: { code: 'invalid-file' } };
}

function readCheckbox(input: unknown): ScalarReading {
  if (typeof input !== 'boolean') {
    return { error: { code: 'invalid-value' } };
  }
  return input ? { value: true } : EMPTY;
}

function readTypedInput(
  field: FormField,
  input: string,
  today: string,
): ScalarReading {
  if (input.length > MAX_INPUT_LENGTH) {
    return { error: { code: 'too-long', maxLength: getMaxLength(field) } };
  }
  const text = normalizeText(input, field.type === 'textarea');
  if (text === '') {
    return EMPTY;
  }
  switch (field.type) {
    case 'number':
      return readNumber(field, parseTypedNumber(text));
    case 'date':
      return readDate(field, text, today);
    case 'select':
      return readOption(field, text);
    case 'mobile':
      return readMobile(text);
    case 'email':
      return readEmail(text);
    default:
      return readText(field, text);
  }
}

/** Normalises and checks the input of any field but a repeating group. */
export function readScalar(
  field: FormField,
  input: unknown,
  today: string,
): ScalarReading {
  if (input === undefined || input === null || input === '') {
    return EMPTY;
  }
  if (field.type === 'file') {
    return readFile(input);
  }
  if (field.type === 'checkbox') {
    return readCheckbox(input);
  }
  if (field.type === 'number' && typeof input === 'number') {
    return readNumber(field, input);
  }
  if (typeof input === 'string' || typeof input === 'number') {
    return readTypedInput(field, String(input), today);
  }
  return { error: { code: 'invalid-value' } };
}
