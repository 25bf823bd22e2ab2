import { useWorkspace } from '../../app/contexts';
import type { Binding } from '../../forms/binding';
import { Select } from '../../forms/choiceInputs';
import type { FieldProps } from '../../forms/Field';
import { listRoleOptions } from '../options';

interface Props extends FieldProps {
  binding: Binding<string | undefined>;
  emptyLabel?: string;
}

export function RoleSelect(props: Props) {
  const options = listRoleOptions(useWorkspace().tenant);
  const hint =
    options.length === 0
      ? 'Ask your administrator to add a role first.'
      : props.hint;
  return <Select {...props} options={options} hint={hint} />;
}
