import {
  DEFAULT_TIME_ZONE,
  getCalendarDate,
  systemClock,
} from '../common/calendar';
import type { FormValues } from '../common/primitives';
import type { FormField, VersionContent } from '../definitions/schema';
import { listRows } from './formValues';
import { getMaxRowCount } from './limits';
import { readScalar } from './readScalar';

interface CarriedValues {
  values: FormValues;
  /** The keys whose answer was dropped, or for a repeating group dropped in part. */
  droppedKeys: string[];
}

function isBlank(value: unknown): boolean {
  return Array.isArray(value)
    ? value.length === 0
    : (value ?? '') === '' || value === false;
}

function carryOverFields(
  fields: FormField[],
  oldValues: FormValues,
  today: string,
): CarriedValues {
  const values: FormValues = {};
  const droppedKeys: string[] = [];
  for (const [key, value] of Object.entries(oldValues)) {
    if (isBlank(value)) {
      continue;
    }
    const field = fields.find(candidate => candidate.key === key);
    if (field?.type === 'repeatingGroup' && Array.isArray(value)) {
      const rows = listRows(value)
        .slice(0, getMaxRowCount(field))
        .map(row => carryOverFields(field.fields ?? [], row, today));
      values[key] = rows.map(row => row.values);
      if (
        rows.length < value.length ||
        rows.some(row => row.droppedKeys.length > 0)
      ) {
        droppedKeys.push(key);
      }
    } else if (
      field &&
      field.type !== 'repeatingGroup' &&
      !readScalar(field, value, today).error
    ) {
      values[key] = value;
    } else {
      droppedKeys.push(key);
    }
  }
  return { values, droppedKeys };
}

/** Keeps, as typed, each answer and file of a draft that `newVersion` still accepts. */
export function carryOverValues(
  newVersion: VersionContent,
  oldValues: FormValues,
  today = getCalendarDate(systemClock.now(), DEFAULT_TIME_ZONE),
): CarriedValues {
  return carryOverFields(newVersion.fields, oldValues, today);
}
