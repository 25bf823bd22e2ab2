import type { FormValues } from '../common/primitives';
import { listAllFields } from '../definitions/listFields';
import { createDefinitionError } from '../definitions/problems';
import type { VersionContent } from '../definitions/schema';
import { getExpressionCompiler } from './compileRules';
import type { Compilation } from './expressions/createExpressionCompiler';
import { createVariables } from './expressions/variables';
import { memoizeByObject } from './memoizeByObject';

const getCompilationsBySource = memoizeByObject(
  (_content: VersionContent) => new Map<string, Compilation>(),
);

/**
 * Evaluates `source` over the normalised values of the applicant's and the
 * steps' forms. A condition that needs an empty number or date is false.
 */
export function evaluateCondition(
  content: VersionContent,
  source: string,
  normalizedValues: FormValues,
  today: string,
): boolean {
  const compilations = getCompilationsBySource(content);
  const compilation =
    compilations.get(source) ??
    getExpressionCompiler(content)(source, 'condition');
  compilations.set(source, compilation);
  if (compilation.problem) {
    throw createDefinitionError([{ ...compilation.problem, path: [source] }]);
  }
  const variables = createVariables(
    listAllFields(content),
    normalizedValues,
    today,
  );
  return compilation.expression.evaluate(variables) === true;
}
