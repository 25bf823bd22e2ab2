import type {
  FieldError,
  FormEvaluation,
  FormField,
  FormValues,
} from '@arzi/domain';
import { createStore } from 'zustand';

export type ErrorsByKey = Record<string, FieldError>;

/** A path is a field key, or `family.0.name` inside a repeating group. */
export interface FormState {
  evaluation: FormEvaluation;
  /** The paths whose errors are visible. */
  touchedPaths: ReadonlySet<string>;
  /** Each stays until its field changes. */
  serverErrors: ErrorsByKey;
  isEdited: boolean;
}

export function getRootKey(path: string): string {
  return path.split('.')[0] ?? path;
}

export function hasError(errorsByKey: ErrorsByKey, fields: FormField[]) {
  const invalidKeys = Object.keys(errorsByKey).map(getRootKey);
  return fields.some(({ key }) => invalidKeys.includes(key));
}

export function getVisibleError(
  { evaluation, touchedPaths, serverErrors }: FormState,
  path: string,
): FieldError | undefined {
  return touchedPaths.has(path)
    ? (evaluation.errorsByKey[path] ?? serverErrors[path])
    : undefined;
}

export function createFormStore(
  evaluateValues: (values: FormValues) => FormEvaluation,
  initialValues: FormValues,
) {
  const store = createStore<FormState>(() => ({
    evaluation: evaluateValues(initialValues),
    touchedPaths: new Set(),
    serverErrors: {},
    isEdited: false,
  }));

  return {
    store,
    recordChange(values: FormValues, changedPath = '') {
      const changedKey = getRootKey(changedPath);
      store.setState(({ serverErrors }) => ({
        evaluation: evaluateValues(values),
        isEdited: true,
        serverErrors: Object.fromEntries(
          Object.entries(serverErrors).filter(
            ([path]) => getRootKey(path) !== changedKey,
          ),
        ),
      }));
    },
    touchPaths(paths: string[]) {
      store.setState(({ touchedPaths }) => ({
        touchedPaths: new Set([...touchedPaths, ...paths]),
      }));
    },
    /** Removing a row shifts the paths of the rows after it. */
    resetTouchedRows(groupKey: string) {
      store.setState(({ touchedPaths }) => ({
        touchedPaths: new Set(
          [...touchedPaths].filter(path => !path.startsWith(`${groupKey}.`)),
        ),
      }));
    },
  };
}
