import { useState } from 'react';
import { FilterChip, PickerSheet } from '../../components';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function OptionFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
