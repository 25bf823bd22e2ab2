import { ArziError } from '../common/errors';
import { convertRupeesToPaise } from '../common/money';
import { listAllFields } from '../definitions/listFields';
import { createDefinitionError } from '../definitions/problems';
import type { FormField, VersionContent } from '../definitions/schema';
import { compileRules, type CompiledRule } from './compileRules';
import { memoizeByObject } from './memoizeByObject';
import { groupRulesByTarget } from './sortByHideDependencies';

export interface CompiledField {
  field: FormField;
  hideRules: CompiledRule[];
  requireRules: CompiledRule[];
  invalidRules: CompiledRule[];
}

export interface CompiledForm {
  /** In display order. */
  fields: FormField[];
  /** In evaluation order: each after the fields that can hide it. */
  compiledFields: CompiledField[];
  /** The fields of the service's other forms, which rules may read. */
  contextFields: FormField[];
  baseFeePaise: number;
  feeRules: CompiledRule[];
}

function compileFields(
  content: VersionContent,
  fields: FormField[],
): CompiledForm {
  const { rules, orderedKeys, problems } = compileRules(content);
  if (problems.length > 0) {
    throw createDefinitionError(problems);
  }
  const fieldsByKey = new Map(fields.map(field => [field.key, field]));
  const hideRules = groupRulesByTarget(rules, 'hide');
  const requireRules = groupRulesByTarget(rules, 'require');
  const invalidRules = groupRulesByTarget(rules, 'invalid');
  return {
    fields,
    compiledFields: orderedKeys
      .flatMap(key => fieldsByKey.get(key) ?? [])
      .map(field => ({
        field,
        hideRules: hideRules.get(field.key) ?? [],
        requireRules: requireRules.get(field.key) ?? [],
        invalidRules: invalidRules.get(field.key) ?? [],
      })),
    contextFields: listAllFields(content).filter(
      field => !fieldsByKey.has(field.key),
    ),
    baseFeePaise: 0,
    feeRules: [],
  };
}

/** The applicant's form. Throws `definition-invalid` if any rule fails its type check. */
export const compileForm = memoizeByObject(
  (content: VersionContent): CompiledForm => ({
    ...compileFields(content, content.fields),
    baseFeePaise: convertRupeesToPaise(content.fee),
    feeRules: compileRules(content).rules.filter(rule => rule.effect === 'fee'),
  }),
);

const compileStepForms = memoizeByObject(
  (content: VersionContent) =>
    new Map(
      content.steps.map(step => [
        step.id,
        compileFields(content, step.formFields),
      ]),
    ),
);

/** The form of one step, which has no fee. Its rules read other forms through `contextValues`. */
export function compileStepForm(
  content: VersionContent,
  stepId: string,
): CompiledForm {
  const compiledForm = compileStepForms(content).get(stepId);
  if (!compiledForm) {
    throw new ArziError(
      'not-found',
      `stepId "${stepId}" is not a step of this service version`,
    );
  }
  return compiledForm;
}
