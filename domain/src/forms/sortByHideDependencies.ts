import type { DefinitionProblem } from '../definitions/problems';
import type { CompiledRule } from './compileRules';

export function groupRulesByTarget(
  rules: CompiledRule[],
  effect: CompiledRule['effect'],
): Map<string, CompiledRule[]> {
  const rulesByTarget = new Map<string, CompiledRule[]>();
  for (const rule of rules) {
    if (rule.effect === effect) {
      rulesByTarget.set(rule.target, [
        ...(rulesByTarget.get(rule.target) ?? []),
        rule,
      ]);
    }
  }
  return rulesByTarget;
}

/**
 * Orders `fieldKeys` topologically, so that one pass decides every field's
 * visibility whatever the order of the rules.
 */
export function sortByHideDependencies(
  fieldKeys: string[],
  rules: CompiledRule[],
) {
  const hideRulesByKey = groupRulesByTarget(rules, 'hide');
  const orderedKeys = new Set<string>();
  const openKeys = new Set<string>();
  const cycleProblems: DefinitionProblem[] = [];

  function visitKey(key: string): void {
    if (orderedKeys.has(key)) {
      return;
    }
    openKeys.add(key);
    for (const rule of hideRulesByKey.get(key) ?? []) {
      for (const dependencyKey of rule.condition.fieldKeys) {
        if (openKeys.has(dependencyKey)) {
          cycleProblems.push({
            code: 'hide-cycle',
            path: ['rules', rule.index, 'when'],
            message: `Hiding "${key}" depends on "${dependencyKey}", which depends on whether "${key}" is hidden`,
          });
        } else {
          visitKey(dependencyKey);
        }
      }
    }
    openKeys.delete(key);
    orderedKeys.add(key);
  }

  fieldKeys.forEach(visitKey);
  return { orderedKeys: [...orderedKeys], cycleProblems };
}
