import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { TextField } from '../../../components';

export interface ControlledProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

type Props<Values extends FieldValues> = ControlledProps<Values> &
  ComponentProps<typeof TextField> & {
    /** Returns the error to show, or undefined when `text` is valid. */
    findError(text: string): string | undefined;
  };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  findError,
  ...textFieldProps
}: Props<Values>) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => findError(text) },
  });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
