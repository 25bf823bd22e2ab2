import type { ProblemPath } from '@arzi/domain';
import { useState } from 'react';
import { Field, type FieldProps } from '../../forms/Field';

interface Props extends FieldProps {
  path: ProblemPath;
  value: string;
  findError(name: string): string | undefined;
  onRename(name: string): void;
}

/** A name that other settings refer to. It changes on Enter or blur, and only to a valid name. */
export function NameInput({
  value,
  findError,
  onRename,
  ...fieldProps
}: Props) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const name = typedText?.trim() ?? value;
  const error = name === value ? undefined : findError(name);

  function commitName() {
    if (error === undefined) {
      setTypedText(null);
      if (name !== value) {
        onRename(name);
      }
    }
  }

  return (
    <Field {...fieldProps} error={error && `${error} It is still “${value}”.`}>
      {controlProps => (
        <input
          {...controlProps}
          className="code"
          autoComplete="off"
          spellCheck={false}
          value={typedText ?? value}
          onChange={({ target }) => setTypedText(target.value)}
          onKeyDown={({ key }) => key === 'Enter' && commitName()}
          onBlur={commitName}
        />
      )}
    </Field>
  );
}
