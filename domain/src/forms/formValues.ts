import type { FormValues } from '../common/primitives';

/** Ignores inherited properties, so that a key such as `constructor` reads as empty. */
export function getOwnValue(values: FormValues, key: string): unknown {
  return Object.hasOwn(values, key) ? values[key] : undefined;
}

export function isRow(value: unknown): value is FormValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The rows of a repeating group's value; none for any other value. */
export function listRows(value: unknown): FormValues[] {
  return Array.isArray(value) ? value.filter(isRow) : [];
}
