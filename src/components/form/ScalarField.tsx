import type { FormField } from '@arzi/domain';
import { memo, type ComponentType } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CheckboxControl, SelectControl } from './choiceControls';
import { DateControl } from './DateControl';
import type { ControlProps } from './fieldProps';
import { FileControl } from './FileControl';
import { TextControl } from './TextControl';
import type { DefinitionForm } from './useDefinitionForm';
import { useFieldState } from './useFieldState';
import { useFocusTarget } from './useFocusTarget';

const CONTROLS: Partial<
  Record<FormField['type'], ComponentType<ControlProps>>
> = {
  date: DateControl,
  select: SelectControl,
  checkbox: CheckboxControl,
  file: FileControl,
};

interface Props {
  form: DefinitionForm;
  field: FormField;
  path: string;
}

function ScalarFieldView({ form, field, path }: Props) {
  const controller = useController({ control: form.control, name: path });
  const { value, onChange } = controller.field;
  const fieldState = useFieldState(form, field, path);
  const { containerRef, inputRef } = useFocusTarget(form, path);
  const Control = CONTROLS[field.type] ?? TextControl;

  return (
    <View ref={containerRef} collapsable={false}>
      <Control
        {...fieldState}
        field={field}
        value={value}
        getToday={form.getToday}
        onChange={onChange}
        onBlur={() => form.touchPaths([path])}
        inputRef={inputRef}
      />
    </View>
  );
}

export const ScalarField = memo(ScalarFieldView);
