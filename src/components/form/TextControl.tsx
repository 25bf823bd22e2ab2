import { formatFieldValue, type FormField } from '@arzi/domain';
import type { TextInputProps } from 'react-native';
import { useFormat } from '../../i18n';
import { TextField } from '../inputs/TextField';
import type { ControlProps } from './fieldProps';

function getInputProps(field: FormField): TextInputProps {
  switch (field.type) {
    case 'textarea':
      return { multiline: true };
    case 'mobile':
      return { inputMode: 'tel', autoComplete: 'tel' };
    case 'email':
      return {
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      };
    case 'number':
      // The numeric keypads of iOS have no minus sign.
      if (typeof field.min === 'number' && field.min < 0) {
        return { keyboardType: 'numbers-and-punctuation' };
      }
      return {
        inputMode: field.numberFormat === 'integer' ? 'numeric' : 'decimal',
      };
    default:
      return { autoCorrect: false };
  }
}

export function TextControl({
  field,
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
  inputRef,
}: ControlProps) {
  const { language } = useFormat();
  // A prefilled mobile number is stored without spaces.
  const text =
    field.type === 'mobile'
      ? formatFieldValue(field, value, language)
      : String(value ?? '');
  return (
    <TextField
      {...getInputProps(field)}
      ref={inputRef}
      label={label}
      hint={hint}
      error={error}
      prefix={field.numberFormat === 'rupees' ? '₹' : undefined}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
