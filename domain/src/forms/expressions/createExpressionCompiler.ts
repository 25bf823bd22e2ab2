import { ParseError, type Environment } from '@marcbachmann/cel-js';
import type { UnlocatedProblem } from '../../definitions/problems';
import type { FormField } from '../../definitions/schema';
import { BASE_ENVIRONMENT } from './baseEnvironment';
import { createEvaluator } from './createEvaluator';
import { inspectSyntax, type SyntaxSummary } from './inspectSyntax';
import {
  CEL_TYPE_BY_FIELD_TYPE,
  isReservedName,
  type Variables,
} from './variables';

export interface Expression {
  /** The fields that the expression reads. */
  fieldKeys: string[];
  /** Undefined when the expression cannot be evaluated, as with an empty number. */
  evaluate(variables: Variables): unknown;
}

type ResultKind = 'condition' | 'amount';
export type Compilation =
  | { expression: Expression; problem?: undefined }
  | { expression?: undefined; problem: UnlocatedProblem };
export type ExpressionCompiler = (
  source: string,
  resultKind: ResultKind,
) => Compilation;

/** `dyn` is the type of a repeating group's column. */
const CEL_TYPES_BY_RESULT_KIND: Record<ResultKind, string[]> = {
  condition: ['bool', 'dyn'],
  amount: ['double', 'int', 'dyn'],
};
/** `matches` backtracks and `bind` can double a string at each use: both allow unbounded cost. */
const FORBIDDEN_FUNCTIONS = ['matches', 'bind'];
const MAX_COMPREHENSION_COUNT = 2;

interface Scope {
  environment: Environment;
  fieldKeys: Set<string>;
  columnKeys: Set<string>;
}

function createScope(fields: FormField[]): Scope {
  const environment = BASE_ENVIRONMENT.clone();
  for (const { key, type } of fields) {
    if (!isReservedName(key) && !environment.hasVariable(key)) {
      environment.registerVariable(key, CEL_TYPE_BY_FIELD_TYPE[type]);
    }
  }
  const columns = fields.flatMap(field => field.fields ?? []);
  return {
    environment,
    fieldKeys: new Set(fields.map(field => field.key)),
    columnKeys: new Set(columns.map(column => column.key)),
  };
}

function findSyntaxProblem(
  syntax: SyntaxSummary,
  scope: Scope,
): UnlocatedProblem | undefined {
  const forbiddenName = FORBIDDEN_FUNCTIONS.find(name =>
    syntax.functionNames.has(name),
  );
  if (forbiddenName) {
    return {
      code: 'forbidden-function',
      message: `${forbiddenName}() is not allowed`,
    };
  }
  if (syntax.comprehensionCount > MAX_COMPREHENSION_COUNT) {
    return {
      code: 'limit-exceeded',
      message: `An expression may use at most ${MAX_COMPREHENSION_COUNT} list macros`,
    };
  }
  const variableNames = [...syntax.variableNames].filter(
    name => name !== 'today',
  );
  const unknownName =
    variableNames.find(name => !scope.fieldKeys.has(name)) ??
    [...syntax.memberNames].find(name => !scope.columnKeys.has(name));
  if (unknownName) {
    return { code: 'unknown-field', message: `Unknown field "${unknownName}"` };
  }
  const reservedName = variableNames.find(isReservedName);
  if (reservedName) {
    return {
      code: 'reserved-name',
      message: `Field key "${reservedName}" is reserved in expressions`,
    };
  }
  return undefined;
}

function compileExpression(
  scope: Scope,
  source: string,
  resultKind: ResultKind,
): Compilation {
  const program = scope.environment.parse(source.normalize('NFC'));
  const syntax = inspectSyntax(program.ast);
  const problem = findSyntaxProblem(syntax, scope);
  if (problem) {
    return { problem };
  }
  const { type = '', error } = program.check();
  const expectedTypes = CEL_TYPES_BY_RESULT_KIND[resultKind];
  if (!expectedTypes.includes(type)) {
    const message =
      error?.summary ?? `Expected a ${expectedTypes[0]} result, got ${type}`;
    return { problem: { code: 'type-error', message } };
  }

  const evaluate = createEvaluator(program, [...syntax.variableNames]);
  const fieldKeys = [...syntax.variableNames].filter(name => name !== 'today');
  return { expression: { fieldKeys, evaluate } };
}

/** Returns a function that parses and type-checks CEL expressions over `fields`. */
export function createExpressionCompiler(
  fields: FormField[],
): ExpressionCompiler {
  const scope = createScope(fields);
  return (source, resultKind) => {
    try {
      return compileExpression(scope, source, resultKind);
    } catch (error) {
      if (error instanceof ParseError) {
        const code =
          error.code === 'limit_exceeded' ? 'limit-exceeded' : 'syntax-error';
        return { problem: { code, message: error.summary } };
      }
      throw error;
    }
  };
}
