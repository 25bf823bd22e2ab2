import {
  parseTypedDate,
  parseTypedNumber,
  type LocalizedText,
} from '@arzi/domain';
import { useState, type ComponentProps } from 'react';
import type { Binding } from './binding';
import { Field, type FieldProps } from './Field';

const MAX_LABEL_LENGTH = 1000;

interface TextInputProps
  extends
    FieldProps,
    Pick<
      ComponentProps<'input'>,
      | 'type'
      | 'lang'
      | 'placeholder'
      | 'autoComplete'
      | 'inputMode'
      | 'disabled'
      | 'list'
      | 'maxLength'
    > {
  binding: Binding<string | undefined>;
  /** Removes the property when the text is empty. */
  isOptional?: boolean;
  isMultiline?: boolean;
  error?: string;
  onBlur?(): void;
}

export function TextInput({
  binding,
  label,
  hint,
  isLabelHidden,
  isOptional,
  isMultiline,
  error,
  ...inputProps
}: TextInputProps) {
  const Control = isMultiline ? 'textarea' : 'input';
  return (
    <Field path={binding.path} {...{ label, hint, isLabelHidden, error }}>
      {controlProps => (
        <Control
          autoComplete="off"
          {...controlProps}
          {...inputProps}
          value={binding.value ?? ''}
          onChange={({ target: { value } }) =>
            binding.setValue(isOptional && value === '' ? undefined : value)
          }
        />
      )}
    </Field>
  );
}

interface LocalizedInputProps extends Omit<TextInputProps, 'binding'> {
  binding: Binding<LocalizedText | undefined>;
}

/** Edits the English text, or the one in `lang`. */
export function LocalizedInput({
  binding,
  lang = 'en',
  ...props
}: LocalizedInputProps) {
  const textBinding = {
    ...binding.withDefault({}).select(lang),
    path: binding.path,
  };
  return (
    <TextInput
      binding={textBinding}
      lang={lang}
      maxLength={MAX_LABEL_LENGTH}
      isOptional
      {...props}
    />
  );
}

interface ParsedInputProps<T> extends FieldProps {
  binding: Binding<T | undefined>;
  placeholder?: string;
}

/** Stores the parsed value on each keystroke, and shows the typed text until the focus leaves. */
function ParsedInput<T>({
  binding,
  storedText,
  parseText,
  placeholder,
  ...fieldProps
}: ParsedInputProps<T> & { storedText: string; parseText(text: string): T }) {
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <Field path={binding.path} {...fieldProps}>
      {controlProps => (
        <input
          {...controlProps}
          autoComplete="off"
          placeholder={placeholder}
          value={typedText ?? storedText}
          onChange={({ target: { value } }) => {
            setTypedText(value);
            binding.setValue(
              value.trim() === '' ? undefined : parseText(value),
            );
          }}
          onBlur={() => storedText !== '' && setTypedText(null)}
        />
      )}
    </Field>
  );
}

/** Unreadable text is stored as NaN, which validation reports. */
export function NumberInput(props: ParsedInputProps<number | string>) {
  const { value } = props.binding;
  return (
    <ParsedInput
      {...props}
      storedText={Number.isFinite(value) ? String(value) : ''}
      parseText={text => parseTypedNumber(text) ?? NaN}
    />
  );
}

function parseDateBound(text: string): string {
  return text.trim().toLowerCase() === 'today'
    ? 'today'
    : (parseTypedDate(text) ?? text);
}

/** A date or "today". Unreadable text is stored as typed, which validation reports. */
export function DateBoundInput(props: ParsedInputProps<number | string>) {
  const text = String(props.binding.value ?? '');
  const date = parseTypedDate(text);
  return (
    <ParsedInput
      {...props}
      placeholder="DD/MM/YYYY or today"
      storedText={date?.split('-').reverse().join('/') ?? text}
      parseText={parseDateBound}
    />
  );
}
