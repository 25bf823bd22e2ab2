import { formatFieldValue } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Text } from '../basics/Text';
import { Checkbox } from '../inputs/Checkbox';
import { Field } from '../inputs/Field';
import { SelectableCard } from '../inputs/SelectableCard';
import { SelectField } from '../inputs/SelectField';
import { PickerSheet } from '../overlays/PickerSheet';
import type { ControlProps } from './fieldProps';
import { OptionRow } from './OptionRow';

const MAX_RADIO_COUNT = 4;

/** Choosing the selected option of an optional field again clears it. */
export function SelectControl({
  field,
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
}: ControlProps) {
  const { t } = useTranslation('form');
  const { language } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = (field.options ?? []).map(option => ({
    value: option,
    label: formatFieldValue(field, option, language),
  }));
  const selectedOption = options.find(option => option.value === value);

  function selectOption(option: string) {
    onChange(option === value && !field.required ? '' : option);
    onBlur();
  }

  if (options.length <= MAX_RADIO_COUNT) {
    return (
      <Field label={label} hint={hint} error={error}>
        <OptionRow label={label}>
          {options.map(option => (
            <SelectableCard
              key={option.value}
              title={option.label}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </OptionRow>
      </Field>
    );
  }
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        value={selectedOption?.label}
        placeholder={t('choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PickerSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options}
        selectedValue={selectedOption?.value}
        onSelect={selectOption}
      />
    </>
  );
}

export function CheckboxControl({
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
}: ControlProps) {
  return (
    <>
      <Checkbox
        label={label}
        error={error}
        isChecked={value === true}
        onChange={isChecked => {
          onChange(isChecked);
          onBlur();
        }}
      />
      {hint ? (
        <Text variant="small" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
