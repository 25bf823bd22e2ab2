import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Dialog, type DialogProps } from '../components/Dialog';
import type { Binding } from './binding';
import { ProblemsContext } from './problems';
import { useForm } from './useForm';

interface Props<Value> extends DialogProps {
  initialValue: Value;
  schema: z.ZodType;
  onSubmit(value: Value): Promise<unknown>;
  children(binding: Binding<Value>): ReactNode;
}

export function FormDialog<Value>({
  initialValue,
  schema,
  onSubmit,
  children,
  ...dialogProps
}: Props<Value>) {
  const { binding, problems, hasChanges, validate } = useForm(
    initialValue,
    schema,
  );
  return (
    <Dialog
      {...dialogProps}
      hasChanges={hasChanges}
      onSubmit={async () => validate() && onSubmit(binding.value)}
    >
      <ProblemsContext value={problems}>{children(binding)}</ProblemsContext>
    </Dialog>
  );
}
