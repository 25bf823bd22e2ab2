import { listAllFields } from '@arzi/domain';
import { BUILT_IN_PLACEHOLDERS } from '@arzi/domain/src/authoring';
import { capitalize, lowerCase } from 'es-toolkit';
import type { Binding } from '../../forms/binding';
import { Field, type FieldProps } from '../../forms/Field';
import { useEditor } from '../editorContext';
import { listFieldOptions } from '../options';
import { useCaretInsertion } from './useCaretInsertion';

const BUILT_IN_OPTIONS = BUILT_IN_PLACEHOLDERS.map(value => ({
  value,
  label: capitalize(lowerCase(value)),
}));

interface Props extends FieldProps {
  binding: Binding<string | undefined>;
  language: string;
}

export function TemplateInput({ binding, language, ...fieldProps }: Props) {
  const fields = listAllFields(useEditor().content.value);
  const { textareaRef, insertText } = useCaretInsertion(binding);
  // An empty translation is removed, so that the English text applies.
  const emptyValue = language === 'en' ? '' : undefined;
  return (
    <div>
      <Field path={binding.path} {...fieldProps}>
        {controlProps => (
          <textarea
            {...controlProps}
            ref={textareaRef}
            className="template"
            lang={language}
            value={binding.value ?? ''}
            onChange={({ target }) =>
              binding.setValue(target.value || emptyValue)
            }
          />
        )}
      </Field>
      <details className="builder" open={language === 'en'}>
        <summary>Insert an answer or a detail</summary>
        <div className="choices">
          {[...BUILT_IN_OPTIONS, ...listFieldOptions(fields)].map(
            ({ value, label }) => (
              <button
                key={value}
                type="button"
                className="chip"
                aria-label={`Insert ${label}`}
                onClick={() => insertText(`{{ ${value} }}`)}
              >
                {label}
              </button>
            ),
          )}
        </div>
      </details>
    </div>
  );
}
