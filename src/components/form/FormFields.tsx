import type { FormField } from '@arzi/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Stack } from '../basics/layout';
import { RepeatingGroup } from './RepeatingGroup';
import { ScalarField } from './ScalarField';
import type { DefinitionForm } from './useDefinitionForm';

interface Props {
  form: DefinitionForm;
  /** The default is every field of the form. Rules still read the omitted ones. */
  fields?: FormField[];
}

export function FormFields({ form, fields = form.fields }: Props) {
  const hiddenKeys = useStore(
    form.store,
    useShallow(state => state.evaluation.hiddenKeys),
  );
  return (
    <Stack gap="lg">
      {fields
        .filter(({ key }) => !hiddenKeys.includes(key))
        .map(field =>
          field.type === 'repeatingGroup' ? (
            <RepeatingGroup key={field.key} form={form} group={field} />
          ) : (
            <ScalarField
              key={field.key}
              form={form}
              field={field}
              path={field.key}
            />
          ),
        )}
    </Stack>
  );
}
