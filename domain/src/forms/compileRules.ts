import { listAllFields } from '../definitions/listFields';
import type { DefinitionProblem } from '../definitions/problems';
import type { Rule, VersionContent } from '../definitions/schema';
import {
  createExpressionCompiler,
  type Expression,
  type ExpressionCompiler,
} from './expressions/createExpressionCompiler';
import { memoizeByObject } from './memoizeByObject';
import { sortByHideDependencies } from './sortByHideDependencies';

export interface CompiledRule extends Rule {
  /** The position in `rules`. */
  index: number;
  condition: Expression;
  /** The `target` of a fee rule. */
  amount?: Expression;
}

interface RuleSet {
  rules: CompiledRule[];
  /** Field keys, each after the keys that decide whether it is hidden. */
  orderedKeys: string[];
  problems: DefinitionProblem[];
}

export const getExpressionCompiler = memoizeByObject(
  (content: VersionContent): ExpressionCompiler =>
    createExpressionCompiler(listAllFields(content)),
);

export function hasFieldTarget({ effect }: Rule): boolean {
  return effect === 'hide' || effect === 'require' || effect === 'invalid';
}

/** Type-checks every rule. A rule whose condition has a problem is left out of `rules`. */
export const compileRules = memoizeByObject(
  (content: VersionContent): RuleSet => {
    const compileExpression = getExpressionCompiler(content);
    const fieldKeys = new Set(listAllFields(content).map(field => field.key));
    const rules: CompiledRule[] = [];
    const problems: DefinitionProblem[] = [];

    content.rules.forEach((rule, index) => {
      const condition = compileExpression(rule.when, 'condition');
      const amount =
        rule.effect === 'fee'
          ? compileExpression(rule.target, 'amount')
          : undefined;
      const targetPath = ['rules', index, 'target'];
      if (condition.problem) {
        problems.push({ ...condition.problem, path: ['rules', index, 'when'] });
      } else {
        // `rule` is spread last: V8 can give each object that starts with a spread its own shape.
        rules.push({
          index,
          condition: condition.expression,
          amount: amount?.expression,
          ...rule,
        });
      }
      if (amount?.problem) {
        problems.push({ ...amount.problem, path: targetPath });
      }
      if (hasFieldTarget(rule) && !fieldKeys.has(rule.target)) {
        problems.push({
          code: 'unknown-field',
          path: targetPath,
          message: `Unknown field "${rule.target}"`,
        });
      }
    });

    const { orderedKeys, cycleProblems } = sortByHideDependencies(
      [...fieldKeys],
      rules,
    );
    return { rules, orderedKeys, problems: [...problems, ...cycleProblems] };
  },
);
