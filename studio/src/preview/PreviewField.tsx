import {
  getMaxRowCount,
  listRows,
  localizeText,
  type FileRef,
  type FormEvaluation,
  type FormField,
  type FormValues,
} from '@arzi/domain';
import { useId, useState } from 'react';
import { Button } from '../components/Button';
import { ErrorText } from '../forms/Field';
import { describeFieldError } from './describeFieldError';

/** Stands for an upload. The preview reads and sends no file. */
const SAMPLE_FILE: FileRef = {
  id: 'sample-file',
  name: 'sample.pdf',
  contentType: 'application/pdf',
  size: 1,
  sha256: '0'.repeat(64),
};

interface Props {
  field: FormField;
  /** The field's key in `errorsByKey`. */
  errorKey: string;
  value: unknown;
  evaluation: FormEvaluation;
  language: string;
  onChange(value: unknown): void;
}

function PreviewControl({
  field,
  value,
  language,
  onChange,
  ...props
}: Pick<Props, 'field' | 'value' | 'language' | 'onChange'> & {
  id: string;
  onBlur(): void;
}) {
  const textProps = {
    ...props,
    value: typeof value === 'string' ? value : '',
    onChange: ({ target }: { target: { value: string } }) =>
      onChange(target.value),
  };
  switch (field.type) {
    case 'textarea':
      return <textarea {...textProps} />;
    case 'select':
      return (
        <select {...textProps}>
          <option value="">Choose</option>
          {field.options?.map(option => (
            <option key={option} value={option}>
              {localizeText(field.optionLabels?.[option], language) || option}
            </option>
          ))}
        </select>
      );
    case 'checkbox':
      return (
        <input
          {...props}
          type="checkbox"
          checked={value === true}
          onChange={({ target }) => onChange(target.checked)}
        />
      );
    case 'file':
      return (
        <input
          {...props}
          type="file"
          accept=".pdf,.jpg,.jpeg"
          onChange={({ target }) =>
            onChange(target.value ? SAMPLE_FILE : undefined)
          }
        />
      );
    default:
      return (
        <input
          {...textProps}
          autoComplete="off"
          placeholder={field.type === 'date' ? 'DD/MM/YYYY' : undefined}
        />
      );
  }
}

function PreviewRows({ field, errorKey, value, onChange, ...props }: Props) {
  const rows: FormValues[] = listRows(value);
  return (
    <>
      {rows.map((row, index) => (
        <div key={index} className="card stack">
          {field.fields?.map(column => (
            <PreviewField
              {...props}
              key={column.key}
              field={column}
              errorKey={`${errorKey}.${index}.${column.key}`}
              value={row[column.key]}
              onChange={columnValue =>
                onChange(
                  rows.with(index, { ...row, [column.key]: columnValue }),
                )
              }
            />
          ))}
          <Button
            variant="text"
            onClick={() => onChange(rows.toSpliced(index, 1))}
          >
            Remove entry {index + 1}
          </Button>
        </div>
      ))}
      {rows.length < getMaxRowCount(field) && (
        <Button icon="add" onClick={() => onChange([...rows, {}])}>
          Add entry
        </Button>
      )}
    </>
  );
}

export function PreviewField(props: Props) {
  const { field, errorKey, value, evaluation, language, onChange } = props;
  const id = useId();
  const [isTouched, setIsTouched] = useState(false);
  const isOptional =
    !field.required && !evaluation.requiredKeys.includes(errorKey);
  const label = `${localizeText(field.label, language) || field.key}${isOptional ? ' (optional)' : ''}`;
  const error = evaluation.errorsByKey[errorKey];
  const messages =
    error && (isTouched || Array.isArray(value))
      ? [describeFieldError(error, field, language)]
      : [];
  const description = (
    <div aria-live="polite">
      <ErrorText messages={messages} />
      <small>{localizeText(field.hint, language)}</small>
    </div>
  );

  return field.type === 'repeatingGroup' ? (
    <fieldset className="field">
      <legend>{label}</legend>
      <PreviewRows {...props} />
      {description}
    </fieldset>
  ) : (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <PreviewControl
        {...{ id, field, value, language, onChange }}
        onBlur={() => setIsTouched(true)}
      />
      {description}
    </div>
  );
}
