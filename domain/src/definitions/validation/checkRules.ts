import { compileRules, hasFieldTarget } from '../../forms/compileRules';
import type { FormField, VersionContent } from '../schema';
import type { ReportProblem } from './report';

function collectKeys(fields: FormField[]): Set<string> {
  return new Set(fields.map(field => field.key));
}

/** The applicant's phone never has an official's answers, so its rules must not read them. */
function checkInternalFields(
  content: VersionContent,
  report: ReportProblem,
): void {
  const applicantKeys = collectKeys(content.fields);
  const citizenKeys = collectKeys([
    ...content.fields,
    ...content.steps.flatMap(step =>
      step.actor === 'citizen' ? step.formFields : [],
    ),
  ]);

  for (const rule of compileRules(content).rules) {
    const isApplicantRule =
      rule.effect === 'fee' ||
      (hasFieldTarget(rule) && applicantKeys.has(rule.target));
    const isCitizenRule =
      isApplicantRule || (hasFieldTarget(rule) && citizenKeys.has(rule.target));
    if (!isCitizenRule) {
      continue;
    }
    const readableKeys = isApplicantRule ? applicantKeys : citizenKeys;
    for (const [property, expression] of [
      ['when', rule.condition],
      ['target', rule.amount],
    ] as const) {
      const internalKey = expression?.fieldKeys.find(
        key => !readableKeys.has(key),
      );
      if (internalKey) {
        report(
          'internal-field',
          ['rules', rule.index, property],
          `A rule on the applicant's form cannot read step field "${internalKey}"`,
        );
      }
    }
  }
}

export function checkRules(
  content: VersionContent,
  report: ReportProblem,
): void {
  for (const { code, path, message } of compileRules(content).problems) {
    report(code, path, message);
  }
  checkInternalFields(content, report);
}
