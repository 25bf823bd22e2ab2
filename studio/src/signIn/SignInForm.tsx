import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/states';
import { useAction } from '../components/useAction';
import type { Binding } from '../forms/binding';
import { ProblemsContext } from '../forms/problems';
import { useForm } from '../forms/useForm';

interface Props<Value> {
  initialValue: Value;
  schema: z.ZodType;
  submitLabel: string;
  onSubmit(value: Value): Promise<unknown>;
  children(binding: Binding<Value>): ReactNode;
}

export function SignInForm<Value>({
  initialValue,
  schema,
  submitLabel,
  onSubmit,
  children,
}: Props<Value>) {
  const { binding, problems, validate } = useForm(initialValue, schema);
  const submit = useAction(onSubmit);
  return (
    <form
      className="stack"
      noValidate
      onSubmit={event => {
        event.preventDefault();
        if (validate()) {
          void submit.run(binding.value);
        }
      }}
    >
      <ProblemsContext value={problems}>{children(binding)}</ProblemsContext>
      <ErrorNotice error={submit.error} />
      <Button type="submit" variant="primary" isBusy={submit.isPending}>
        {submitLabel}
      </Button>
    </form>
  );
}
