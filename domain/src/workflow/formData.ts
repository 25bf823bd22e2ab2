import { ArziError } from '../common/errors';
import type { FormValues } from '../common/primitives';
import type { FormField } from '../definitions/schema';
import type { FormEvaluation } from '../forms';
import { listAllFields } from '../definitions/listFields';
import { fileRefSchema, type FileRef } from '../model/files';
import { updateApplication, type WorkflowState } from './state';

export function requireValidForm({ errorsByKey }: FormEvaluation): void {
  const invalidKeys = Object.keys(errorsByKey);
  if (invalidKeys.length > 0) {
    throw new ArziError(
      'form-invalid',
      `Fields ${invalidKeys.join(', ')} are not valid`,
      { errorsByKey },
    );
  }
}

/** Replaces the values of `fields`, removing those that `newValues` lacks. */
export function replaceValues(
  values: FormValues,
  fields: FormField[],
  newValues: FormValues,
): FormValues {
  const otherEntries = Object.entries(values).filter(
    ([key]) => !fields.some(field => field.key === key),
  );
  return { ...Object.fromEntries(otherEntries), ...newValues };
}

/** The files among normalized `values`, those in repeating groups included. */
export function listFileRefs(
  fields: FormField[],
  values: FormValues,
): FileRef[] {
  return fields.flatMap(field => {
    const value = values[field.key];
    if (field.type === 'repeatingGroup' && Array.isArray(value)) {
      return value.flatMap((row: FormValues) =>
        listFileRefs(field.fields ?? [], row),
      );
    }
    return field.type === 'file'
      ? (fileRefSchema.safeParse(value).data ?? [])
      : [];
  });
}

/** Sets the data that the applicant sees, and the annexures that follow from it. */
export function setApplicationData(
  state: WorkflowState,
  data: FormValues,
): WorkflowState {
  return updateApplication(state, {
    data,
    annexures: listFileRefs(listAllFields(state.serviceVersion), data),
  });
}
