import type { FormValues } from '../../common/primitives';
import type { FormField } from '../../definitions/schema';
import { getOwnValue, listRows } from '../formValues';
import { BASE_ENVIRONMENT } from './baseEnvironment';

/** An empty number or date is undefined, which stops the part of an expression that reads it. */
export type Variables = Map<string, unknown>;

export const CEL_TYPE_BY_FIELD_TYPE: Record<FormField['type'], string> = {
  text: 'string',
  textarea: 'string',
  select: 'string',
  mobile: 'string',
  email: 'string',
  date: 'string',
  number: 'double',
  checkbox: 'bool',
  file: 'bool',
  repeatingGroup: 'list<map<string, dyn>>',
};

const CEL_KEYWORDS = new Set(
  'as break const continue else false for function if import in let loop namespace null package prototype return true var void while'.split(
    ' ',
  ),
);

/** A field may have such a key, but no expression can read it. */
export function isReservedName(key: string): boolean {
  return CEL_KEYWORDS.has(key) || BASE_ENVIRONMENT.hasVariable(key);
}

function convertToVariable(field: FormField, value: unknown): unknown {
  switch (field.type) {
    case 'number':
    case 'date':
      return value ?? undefined;
    case 'checkbox':
    case 'file':
      return Boolean(value);
    case 'repeatingGroup':
      return listRows(value).map(row => {
        const columns: Variables = new Map();
        assignVariables(columns, field.fields ?? [], row);
        return columns;
      });
    default:
      return value ?? '';
  }
}

export function assignVariable(
  variables: Variables,
  field: FormField,
  normalizedValue: unknown,
): void {
  if (field.key !== 'today') {
    variables.set(field.key, convertToVariable(field, normalizedValue));
  }
}

function assignVariables(
  variables: Variables,
  fields: FormField[],
  normalizedValues: FormValues,
): void {
  for (const field of fields) {
    assignVariable(variables, field, getOwnValue(normalizedValues, field.key));
  }
}

export function createVariables(
  fields: FormField[],
  normalizedValues: FormValues,
  today: string,
): Variables {
  const variables: Variables = new Map([['today', today]]);
  assignVariables(variables, fields, normalizedValues);
  return variables;
}
