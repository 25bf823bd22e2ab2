import { localizeText } from '../../common/language';
import { MAX_ROW_COUNT, MAX_TEXT_LENGTH } from '../../forms/limits';
import type { ProblemPath } from '../problems';
import type { FormField, VersionContent } from '../schema';
import { reportDuplicates, type ReportProblem } from './report';

type LocatedField = [field: FormField, path: ProblemPath];

function locateFields(
  fields: FormField[],
  listPath: ProblemPath,
): LocatedField[] {
  return fields.map((field, index) => [field, [...listPath, index]]);
}

function checkBounds(
  field: FormField,
  path: ProblemPath,
  report: ReportProblem,
): void {
  const { type, min, max } = field;
  const expectedType = type === 'date' ? 'string' : 'number';
  for (const name of ['min', 'max'] as const) {
    if (field[name] !== undefined && typeof field[name] !== expectedType) {
      report(
        'invalid-field',
        [...path, name],
        `${name} ${field[name]} does not suit a ${type} field`,
      );
    }
  }
  const areComparable =
    min !== undefined &&
    max !== undefined &&
    min !== 'today' &&
    max !== 'today';
  if (areComparable && min > max) {
    report('invalid-field', [...path, 'min'], `min ${min} is above max ${max}`);
  }
  if ((field.maxLength ?? 0) > MAX_TEXT_LENGTH) {
    report(
      'limit-exceeded',
      [...path, 'maxLength'],
      `maxLength exceeds the limit of ${MAX_TEXT_LENGTH}`,
    );
  }
}

function checkGroup(
  group: FormField,
  path: ProblemPath,
  report: ReportProblem,
): void {
  const columns = locateFields(group.fields ?? [], [...path, 'fields']);
  if (columns.length === 0) {
    report(
      'invalid-field',
      [...path, 'fields'],
      `Repeating group "${group.key}" has no fields`,
    );
  }
  if (
    Math.max(Number(group.min ?? 0), Number(group.max ?? 0)) > MAX_ROW_COUNT
  ) {
    report(
      'limit-exceeded',
      [...path, 'max'],
      `A repeating group has at most ${MAX_ROW_COUNT} rows`,
    );
  }
  checkFieldList(columns, report);
}

function checkFieldList(fields: LocatedField[], report: ReportProblem): void {
  reportDuplicates(
    fields.map(([field, path]) => [field.key, [...path, 'key']]),
    report,
  );
  for (const [field, path] of fields) {
    const { key, type, options = [] } = field;
    if (key in Object.prototype) {
      report(
        'reserved-name',
        [...path, 'key'],
        `Field key "${key}" is reserved`,
      );
    }
    if (localizeText(field.label, 'en').trim() === '') {
      report('missing-text', [...path, 'label'], `Field "${key}" has no label`);
    }
    if (type === 'select' && options.length === 0) {
      report(
        'invalid-field',
        [...path, 'options'],
        `Select field "${key}" has no options`,
      );
    }
    reportDuplicates(
      options.map((option, index) => [option, [...path, 'options', index]]),
      report,
    );
    checkBounds(field, path, report);
    if (type === 'repeatingGroup') {
      checkGroup(field, path, report);
    }
  }
}

/** Field keys are unique across the applicant's form and every step, since expressions share them. */
export function checkFields(
  content: VersionContent,
  report: ReportProblem,
): void {
  const applicantFields = locateFields(content.fields, ['fields']);
  const stepFields = content.steps.flatMap((step, index) =>
    locateFields(step.formFields, ['steps', index, 'formFields']),
  );
  checkFieldList([...applicantFields, ...stepFields], report);

  for (const [{ sectionId }, path] of applicantFields) {
    if (sectionId && !content.sections?.some(({ id }) => id === sectionId)) {
      report(
        'unknown-section',
        [...path, 'sectionId'],
        `Unknown section "${sectionId}"`,
      );
    }
  }
}
