import type { FormField } from '@arzi/domain';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';

/** What the control of every field type but a repeating group receives. */
export interface ControlProps {
  field: FormField;
  label: string;
  hint?: string;
  error?: string;
  value: unknown;
  /** `YYYY-MM-DD` in the tenant's time zone. */
  getToday(): string;
  onChange(value: unknown): void;
  onBlur(): void;
  inputRef: Ref<TextInput>;
}
