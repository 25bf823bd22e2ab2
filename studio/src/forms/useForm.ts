import { useState } from 'react';
import type { z } from 'zod';
import { createBinding } from './binding';
import { describeIssue } from './describeIssue';
import type { Problem } from './problems';

/** The state of a form that is submitted as a whole. Problems show from the first attempt on. */
export function useForm<Value>(initialValue: Value, schema: z.ZodType) {
  const [value, setValue] = useState(initialValue);
  const [firstValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const issues =
    schema.safeParse(value, { error: describeIssue }).error?.issues ?? [];
  const problems: Problem[] = issues.map(({ path, message }) => ({
    path: path.map(String),
    message,
  }));
  return {
    binding: createBinding(value, setValue),
    problems: isSubmitted ? problems : [],
    hasChanges: value !== firstValue,
    /** Reveals the problems, and returns whether there are none. */
    validate() {
      setIsSubmitted(true);
      return problems.length === 0;
    },
  };
}
