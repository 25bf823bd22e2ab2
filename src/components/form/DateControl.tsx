import { parseTypedDate, type FormField } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../hooks';
import { useFormat } from '../../i18n';
import { IconButton } from '../basics/IconButton';
import { TextField } from '../inputs/TextField';
import type { ControlProps } from './fieldProps';

/** A picked or prefilled date is stored as `YYYY-MM-DD` and shown day first. */
function formatDateInput(value: unknown): string {
  return String(value ?? '').replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3/$2/$1');
}

export function DateControl({
  field,
  label,
  hint,
  error,
  value,
  getToday,
  onChange,
  onBlur,
  inputRef,
}: ControlProps) {
  const { t } = useTranslation(['form', 'common']);
  const { language } = useFormat();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = formatDateInput(value);

  function resolveBound(bound: FormField['min']) {
    return bound === 'today' ? getToday() : bound?.toString();
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: string) {
    setIsPickerOpen(false);
    onChange(date);
    onBlur();
  }

  // The iOS number pad has no separator key, so 14031988 gains them here.
  function formatOnBlur() {
    const date = parseTypedDate(text);
    if (date && date !== value) {
      onChange(date);
    }
    onBlur();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={label}
        hint={hint}
        error={error}
        placeholder={t('datePlaceholder')}
        keyboardType="numeric"
        value={text}
        onChangeText={onChange}
        onBlur={formatOnBlur}
        trailing={
          <IconButton
            icon="calendar-outline"
            color="secondaryText"
            label={`${t('openCalendar')}: ${label}`}
            onPress={openPicker}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          value={parseTypedDate(text)}
          minimumDate={resolveBound(field.min)}
          maximumDate={resolveBound(field.max)}
          language={language}
          confirmLabel={t('common:done')}
          cancelLabel={t('common:cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
