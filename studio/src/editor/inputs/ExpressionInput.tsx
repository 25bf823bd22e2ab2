import { listAllFields, type FormField } from '@arzi/domain';
import { useState } from 'react';
import type { Binding } from '../../forms/binding';
import { Field, type FieldProps } from '../../forms/Field';
import { useEditor } from '../editorContext';
import { getFieldName } from '../options';
import { useCaretInsertion } from './useCaretInsertion';

const MAX_SUGGESTION_COUNT = 6;
const BUILT_IN_SUGGESTIONS = [
  { text: 'today', label: "Today's date" },
  { text: 'ageInYears(', label: 'birth date, today)' },
  { text: 'daysBetween(', label: 'first date, second date)' },
  { text: 'size(', label: 'rows)' },
  { text: 'sum(', label: 'numbers)' },
  { text: 'ceil(', label: 'number), rounded up' },
  { text: 'floor(', label: 'number), rounded down' },
];

function listSuggestions(fields: FormField[], typedWord: string) {
  const fieldSuggestions = fields.map(field => ({
    text: field.key,
    label: getFieldName(field),
  }));
  const isMatch = (text: string) =>
    text.toLowerCase().includes(typedWord.toLowerCase());
  return [
    ...fieldSuggestions.filter(
      ({ text, label }) => isMatch(text) || isMatch(label),
    ),
    ...BUILT_IN_SUGGESTIONS.filter(({ text }) => isMatch(text)),
  ]
    .filter(({ text }) => typedWord !== '' && text !== typedWord)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export interface ExpressionInputProps extends FieldProps {
  binding: Binding<string | undefined>;
  /** Removes the property when the text is empty. */
  isOptional?: boolean;
}

/** A CEL expression, with suggestions for the word before the caret. */
export function ExpressionInput({
  binding,
  isOptional,
  ...fieldProps
}: ExpressionInputProps) {
  const fields = listAllFields(useEditor().content.value);
  const { textareaRef, insertText } = useCaretInsertion(binding);
  const [caretIndex, setCaretIndex] = useState(0);
  const source = binding.value ?? '';
  const typedWord =
    source.slice(0, caretIndex).match(/\b[A-Za-z]\w*$/)?.[0] ?? '';
  const suggestions = listSuggestions(fields, typedWord);

  return (
    <Field path={binding.path} {...fieldProps}>
      {controlProps => (
        <>
          <textarea
            {...controlProps}
            ref={textareaRef}
            className="code expression"
            spellCheck={false}
            value={source}
            onChange={({ target }) => {
              setCaretIndex(target.selectionStart);
              binding.setValue(
                isOptional && target.value === '' ? undefined : target.value,
              );
            }}
            onSelect={({ currentTarget }) =>
              setCaretIndex(currentTarget.selectionStart)
            }
          />
          {suggestions.length > 0 && (
            <div className="choices" role="group" aria-label="Suggestions">
              {suggestions.map(({ text, label }) => (
                <button
                  key={text}
                  type="button"
                  className="chip"
                  onClick={() => {
                    insertText(text, typedWord.length);
                    setCaretIndex(0);
                  }}
                >
                  <code>{text}</code> {label}
                </button>
              ))}
            </div>
          )}
        </>
      )}
    </Field>
  );
}
