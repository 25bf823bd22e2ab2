import {
  DEFAULT_TIME_ZONE,
  evaluateForm,
  getCalendarDate,
  type Clock,
  type CompiledForm,
  type FormField,
  type FormValues,
} from '@arzi/domain';
import { createRef, useEffect, useRef, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAccountStore, useClock } from '../../hooks';
import { getUploadStore, type UploadStore } from '../../stores/uploadStore';
import { createFormStore, getRootKey, type ErrorsByKey } from './formStore';

interface FormOptions {
  compiledForm: CompiledForm;
  defaultValues?: FormValues;
  /** The normalised values of the service's other forms. */
  contextValues?: FormValues;
  timeZone?: string;
  /** Receives the values as typed, after each edit. */
  onChange?(values: FormValues): void;
}

export type DefinitionForm = ReturnType<typeof createDefinitionForm>;

/** Leaves out the empty list that a repeating group reports on mount, which is no edit. */
function serializeValues(values: FormValues): string {
  return JSON.stringify(values, (_key, value: unknown) =>
    Array.isArray(value) && value.length === 0 ? undefined : value,
  );
}

function createDefinitionForm(
  { compiledForm, contextValues, timeZone = DEFAULT_TIME_ZONE }: FormOptions,
  { control, getValues, setValue }: UseFormReturn,
  clock: Clock,
  uploads: UploadStore,
) {
  const getToday = () => getCalendarDate(clock.now(), timeZone);
  const formStore = createFormStore(
    values =>
      evaluateForm(compiledForm, values, { today: getToday(), contextValues }),
    getValues(),
  );
  const { store, touchPaths } = formStore;
  const focusHandlersByPath = new Map<string, () => void>();

  /** Returns whether any of `fields` has an error. */
  function revealErrors(errorsByKey: ErrorsByKey, fields: FormField[]) {
    const errorPaths = fields.flatMap(({ key }) =>
      Object.keys(errorsByKey).filter(path => getRootKey(path) === key),
    );
    touchPaths(errorPaths);
    if (errorPaths[0]) {
      focusHandlersByPath.get(errorPaths[0])?.();
    }
    return errorPaths.length > 0;
  }

  return {
    ...formStore,
    control,
    fields: compiledForm.fields,
    scrollRef: createRef<ScrollView>(),
    focusHandlersByPath,
    getToday,
    getValues: (): FormValues => getValues(),
    /** Sets answers as if the user had typed them. */
    setValues(values: FormValues) {
      Object.entries(values).forEach(([key, value]) => setValue(key, value));
    },
    /** Returns null after showing the errors of `fields` and focusing the first. */
    validateFields(fields = compiledForm.fields) {
      const { evaluation } = store.getState();
      return revealErrors(evaluation.errorsByKey, fields) ? null : evaluation;
    },
    /** An error that the app's own rules do not find stays until its field changes. */
    showErrors(errorsByKey: ErrorsByKey) {
      const ownErrors = store.getState().evaluation.errorsByKey;
      const serverErrors = Object.fromEntries(
        Object.entries(errorsByKey).filter(([path]) => !ownErrors[path]),
      );
      store.setState({ serverErrors });
      revealErrors(errorsByKey, compiledForm.fields);
    },
    listPendingFiles: () =>
      uploads.listPendingFiles(store.getState().evaluation.annexures),
  };
}

/**
 * react-hook-form holds the values, and a store holds their evaluation, so each
 * field subscribes to its own state alone. Only `onChange` is read after mount.
 */
export function useDefinitionForm(options: FormOptions): DefinitionForm {
  const { defaultValues, onChange } = options;
  const clock = useClock();
  const uploads = useAccountStore(getUploadStore);
  const hookForm = useForm<FieldValues>({ defaultValues });
  const [form] = useState(() =>
    createDefinitionForm(options, hookForm, clock, uploads),
  );
  const { subscribe } = hookForm;
  const lastText = useRef(serializeValues(defaultValues ?? {}));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          const text = serializeValues(values);
          if (text === lastText.current) {
            return;
          }
          lastText.current = text;
          // A copy, because the library mutates `values` in place.
          const copiedValues: FormValues = JSON.parse(text);
          form.recordChange(copiedValues, name);
          onChange?.(copiedValues);
        },
      }),
    [subscribe, form, onChange],
  );

  return form;
}
