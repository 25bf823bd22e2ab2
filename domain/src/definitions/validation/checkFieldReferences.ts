import { getExpressionCompiler } from '../../forms/compileRules';
import { listAllFields } from '../listFields';
import type { ProblemPath } from '../problems';
import type { FormField, VersionContent } from '../schema';
import type { ReportProblem } from './report';

const APPLICATION_COLUMNS = [
  'number',
  'status',
  'beneficiary',
  'office',
  'submittedOn',
  'decidedOn',
  'fee',
].map(property => `application.${property}`);

type CheckKey = (
  key: string | undefined,
  path: ProblemPath,
  expectedType?: FormField['type'],
) => void;

function createKeyCheck(fields: FormField[], report: ReportProblem): CheckKey {
  const fieldsByKey = new Map(fields.map(field => [field.key, field]));
  return (key, path, expectedType) => {
    if (key === undefined) {
      return;
    }
    const field = fieldsByKey.get(key);
    if (!field) {
      report('unknown-field', path, `Unknown field "${key}"`);
    } else if (expectedType && field.type !== expectedType) {
      report(
        'wrong-field-type',
        path,
        `Field "${key}" has type ${field.type}, expected ${expectedType}`,
      );
    }
  };
}

function checkOfficeRouting(
  { officeRouting, fields }: VersionContent,
  checkKey: CheckKey,
  report: ReportProblem,
): void {
  if (!officeRouting) {
    return;
  }
  const { fieldKey, officeIdByValue } = officeRouting;
  checkKey(fieldKey, ['officeRouting', 'fieldKey'], 'select');
  const field = fields.find(({ key }) => key === fieldKey);
  if (field && !field.required) {
    report(
      'invalid-field',
      ['officeRouting', 'fieldKey'],
      `Field "${fieldKey}" selects the office, so it must be required`,
    );
  }
  for (const option of field?.options ?? []) {
    if (!Object.hasOwn(officeIdByValue, option)) {
      report(
        'unknown-office',
        ['officeRouting', 'officeIdByValue', option],
        `Option "${option}" has no office`,
      );
    }
  }
}

function checkReports(
  content: VersionContent,
  checkKey: CheckKey,
  report: ReportProblem,
): void {
  function checkColumn(
    column: string | undefined,
    path: ProblemPath,
    expectedType?: FormField['type'],
  ) {
    if (column && !APPLICATION_COLUMNS.includes(column)) {
      checkKey(column, path, expectedType);
    }
  }
  content.reports?.forEach(
    ({ columns, groupBy, sums = [], when }, reportIndex) => {
      const path = ['reports', reportIndex];
      columns.forEach((column, index) =>
        checkColumn(column, [...path, 'columns', index]),
      );
      sums.forEach((column, index) =>
        checkColumn(column, [...path, 'sums', index], 'number'),
      );
      checkColumn(groupBy, [...path, 'groupBy']);
      const problem =
        when && getExpressionCompiler(content)(when, 'condition').problem;
      if (problem) {
        report(problem.code, [...path, 'when'], problem.message);
      }
    },
  );
}

/** Checks each setting that names a field. */
export function checkFieldReferences(
  content: VersionContent,
  report: ReportProblem,
): void {
  const { beneficiary, output } = content;
  const checkApplicantKey = createKeyCheck(content.fields, report);
  const checkKey = createKeyCheck(listAllFields(content), report);

  checkApplicantKey(beneficiary?.nameKey, ['beneficiary', 'nameKey'], 'text');
  checkApplicantKey(beneficiary?.dobKey, ['beneficiary', 'dobKey'], 'date');
  checkApplicantKey(
    beneficiary?.genderKey,
    ['beneficiary', 'genderKey'],
    'select',
  );
  const needsBeneficiaryDetails =
    content.needsIdentity && content.identitySubject === 'beneficiary';
  if (
    needsBeneficiaryDetails &&
    !(beneficiary?.dobKey && beneficiary.genderKey)
  ) {
    report(
      'unknown-field',
      ['beneficiary'],
      "Checking the beneficiary's identity needs nameKey, dobKey and genderKey",
    );
  }
  checkOfficeRouting(content, checkApplicantKey, report);

  checkKey(output?.validUntilKey, ['output', 'validUntilKey'], 'date');
  for (const name of ['detailKeys', 'qrFieldKeys'] as const) {
    output?.[name]?.forEach((key, index) =>
      checkKey(key, ['output', name, index]),
    );
  }
  checkReports(content, checkKey, report);

  content.steps.forEach(({ webService, formFields }, index) => {
    const path = ['steps', index, 'webService'];
    const checkStepKey = createKeyCheck(formFields, report);
    Object.entries(webService?.request ?? {}).forEach(([name, key]) =>
      checkKey(key, [...path, 'request', name]),
    );
    Object.keys(webService?.response ?? {}).forEach(key =>
      checkStepKey(key, [...path, 'response', key]),
    );
  });
}
