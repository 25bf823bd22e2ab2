import {
  evaluateReply,
  getCalendarDate,
  replaceValues,
  type FormValues,
} from '@arzi/domain';
import { useDefinitionForm } from '../../../components/form';
import { useClock } from '../../../hooks';
import type { SavedInput } from '../../../hooks/useSavedInput';
import type { LoadedApplication } from './ApplicationLoader';

/** The form of the open query, limited to the fields that the reply may edit. */
export function useReplyForm(
  { application, serviceVersion }: LoadedApplication,
  input: SavedInput,
) {
  const { data, timeZone } = application;
  const today = getCalendarDate(useClock().now(), timeZone);
  const reply = evaluateReply(serviceVersion, application, input.values, today);
  const { compiledForm, editableKeys } = reply;
  const form = useDefinitionForm({
    compiledForm,
    timeZone,
    defaultValues: { ...data, ...input.values },
    contextValues: replaceValues(data, compiledForm.fields, {}),
    onChange: values => input.update({ values: fillRemovedValues(values) }),
  });

  // `evaluateReply` keeps the earlier value of an absent key, and clears a null one.
  function fillRemovedValues(values: FormValues): FormValues {
    return Object.fromEntries(
      compiledForm.fields.map(({ key }) => [key, values[key] ?? null]),
    );
  }

  return {
    form,
    reply,
    fields: compiledForm.fields.filter(({ key }) => editableKeys.includes(key)),
    /** Returns the values to send, or null after showing their errors. */
    validateValues(): FormValues | null {
      const { errorsByKey } = reply.evaluation;
      if (Object.keys(errorsByKey).length > 0) {
        form.showErrors(errorsByKey);
        return null;
      }
      return Object.fromEntries(
        editableKeys.map(key => [key, reply.data[key] ?? null]),
      );
    },
  };
}
