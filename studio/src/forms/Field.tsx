import type { ProblemPath } from '@arzi/domain';
import { uniq } from 'es-toolkit';
import { useId, type ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { formatPath, useProblems } from './problems';

export interface FieldProps {
  label: string;
  hint?: ReactNode;
  /** Leaves the label to screen readers, where a heading already says it. */
  isLabelHidden?: boolean;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function ErrorText({ messages }: { messages: string[] }) {
  return uniq(messages).map(message => (
    <p key={message} className="error-text">
      <Icon name="alert-circle" />
      {message}
    </p>
  ));
}

interface Props extends FieldProps {
  path: ProblemPath;
  /** Shown instead of the problems at `path`. */
  error?: string;
  children(controlProps: ControlProps): ReactNode;
}

/** A control's label, hint and problems. */
export function Field({
  path,
  label,
  hint,
  isLabelHidden,
  error,
  children,
}: Props) {
  const id = useId();
  const problems = useProblems(path);
  const messages = error ? [error] : problems.map(problem => problem.message);
  return (
    <div className="field" data-path={formatPath(path)}>
      <label
        htmlFor={id}
        className={isLabelHidden ? 'visually-hidden' : undefined}
      >
        {label}
      </label>
      {children({
        id,
        'aria-invalid': messages.length > 0,
        'aria-describedby': `${id}-description`,
      })}
      <div id={`${id}-description`} aria-live="polite">
        <ErrorText messages={messages} />
        {hint && <small>{hint}</small>}
      </div>
    </div>
  );
}

export function FieldGroup({
  path,
  label,
  hint,
  children,
}: FieldProps & { path: ProblemPath; children: ReactNode }) {
  const problems = useProblems(path);
  return (
    <fieldset className="field" data-path={formatPath(path)}>
      <legend>{label}</legend>
      <div className="choices">{children}</div>
      <div aria-live="polite">
        <ErrorText messages={problems.map(problem => problem.message)} />
        {hint && <small>{hint}</small>}
      </div>
    </fieldset>
  );
}
