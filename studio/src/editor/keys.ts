import { slugSchema } from '@arzi/domain';
import { isReservedName } from '@arzi/domain/src/studio';
import { camelCase, kebabCase } from 'es-toolkit';

const KEY_PATTERN = /^[A-Za-z][A-Za-z0-9_]{0,63}$/;
const MAX_DERIVED_LENGTH = 28;
const TEMPLATE_NAMES = (
  'application applicant beneficiary office issuedOn validUntil ' +
  'and or not contains empty blank nil forloop'
).split(' ');

function isReservedKey(key: string): boolean {
  return (
    isReservedName(key) ||
    TEMPLATE_NAMES.includes(key) ||
    key in Object.prototype
  );
}

/** Returns why `key` cannot be a field's key, or undefined. */
export function findKeyError(
  key: string,
  usedKeys: string[],
): string | undefined {
  if (!KEY_PATTERN.test(key)) {
    return 'Use English letters and digits without spaces, starting with a letter.';
  }
  if (isReservedKey(key)) {
    return `“${key}” has a meaning of its own in rules or templates.`;
  }
  return usedKeys.includes(key) ? 'Another field has this key.' : undefined;
}

/** Returns `prefix` with the lowest free number, such as `field3`. */
export function createNumberedName(
  prefix: string,
  usedNames: string[],
  firstNumber = 1,
): string {
  let number = firstNumber;
  while (usedNames.includes(`${prefix}${number}`)) {
    number += 1;
  }
  return `${prefix}${number}`;
}

function extractAsciiWords(label: string): string {
  return label
    .replace(/['’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .slice(0, MAX_DERIVED_LENGTH);
}

/** "Father's name" gives `fathersName`. Null when the label has no English letter. */
export function deriveKey(label: string, usedKeys: string[]): string | null {
  const words = camelCase(extractAsciiWords(label)).replace(/^\d+/, '');
  if (words === '') {
    return null;
  }
  const key = isReservedKey(words) ? `${words}Value` : words;
  return usedKeys.includes(key) ? createNumberedName(key, usedKeys, 2) : key;
}

/** "Market stall permit" gives `market-stall-permit`. A name that gives no valid slug uses `prefix`. */
export function deriveSlug(
  name: string,
  usedSlugs: string[],
  prefix: string,
): string {
  const slug =
    slugSchema.safeParse(kebabCase(extractAsciiWords(name))).data ?? prefix;
  return usedSlugs.includes(slug)
    ? createNumberedName(`${slug}-`, usedSlugs, 2)
    : slug;
}

/** Random, so that a reference to a deleted item never attaches to a new one. */
export function createItemId(prefix: string): string {
  return `${prefix}-${crypto.randomUUID().slice(0, 6)}`;
}
