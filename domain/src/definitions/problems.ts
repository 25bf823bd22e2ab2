import type { z } from 'zod';
import { ArziError } from '../common/errors';

export type ProblemCode =
  | 'invalid-json'
  | 'invalid-format'
  | 'limit-exceeded'
  | 'missing-text'
  | 'duplicate-key'
  | 'reserved-name'
  | 'invalid-field'
  | 'syntax-error'
  | 'type-error'
  | 'forbidden-function'
  | 'unknown-field'
  | 'wrong-field-type'
  | 'internal-field'
  | 'hide-cycle'
  | 'unknown-section'
  | 'unknown-step'
  | 'invalid-step'
  | 'unreachable-step'
  | 'route-loop'
  | 'system-role'
  | 'unknown-placeholder'
  | 'template-error'
  | 'unknown-department'
  | 'unknown-office'
  | 'unknown-endpoint';

export type ProblemPath = (string | number)[];

export interface DefinitionProblem {
  code: ProblemCode;
  /** Such as `['rules', 2, 'when']`. */
  path: ProblemPath;
  message: string;
}

/** A problem whose location the caller knows. */
export type UnlocatedProblem = Omit<DefinitionProblem, 'path'>;

export function convertZodIssues(error: z.ZodError): DefinitionProblem[] {
  return error.issues.map(issue => ({
    code: issue.code === 'too_big' ? 'limit-exceeded' : 'invalid-format',
    path: issue.path.map(segment =>
      typeof segment === 'number' ? segment : String(segment),
    ),
    message: issue.message,
  }));
}

export function createDefinitionError(
  problems: DefinitionProblem[],
): ArziError {
  const lines = problems.map(
    ({ path, message }) => `${path.join('.') || '(root)'}: ${message}`,
  );
  return new ArziError(
    'definition-invalid',
    `Invalid service definition:\n${lines.join('\n')}`,
    { problems },
  );
}
