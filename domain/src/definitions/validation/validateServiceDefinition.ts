import { localizeText, type LocalizedText } from '../../common/language';
import { checkTemplates } from '../../templates/checkTemplates';
import {
  convertZodIssues,
  type DefinitionProblem,
  type ProblemPath,
} from '../problems';
import { serviceDefinitionSchema, type VersionContent } from '../schema';
import { checkFieldReferences } from './checkFieldReferences';
import { checkFields } from './checkFields';
import { checkLimits } from './checkLimits';
import { checkReferences, type DefinitionReferences } from './checkReferences';
import { checkRoutes } from './checkRoutes';
import { checkRules } from './checkRules';
import { checkSteps } from './checkSteps';
import { reportDuplicates, type ReportProblem } from './report';

const LISTS_WITH_IDS = [
  'sections',
  'steps',
  'rules',
  'reports',
  'eligibility',
] as const;

function checkListTexts(
  { sections = [], eligibility = [], reports = [] }: VersionContent,
  report: ReportProblem,
): void {
  function checkText(text: LocalizedText, path: ProblemPath, message: string) {
    if (localizeText(text, 'en').trim() === '') {
      report('missing-text', path, message);
    }
  }
  sections.forEach(({ title }, index) =>
    checkText(title, ['sections', index, 'title'], 'The section has no title'),
  );
  eligibility.forEach(({ question }, index) =>
    checkText(
      question,
      ['eligibility', index, 'question'],
      'The question has no text',
    ),
  );
  reports.forEach(({ name }, index) =>
    checkText(name, ['reports', index, 'name'], 'The report has no name'),
  );
}

function checkContent(content: VersionContent): DefinitionProblem[] {
  const problems: DefinitionProblem[] = [];
  const report: ReportProblem = (code, path, message) => {
    problems.push({ code, path: ['content', ...path], message });
  };
  for (const listName of LISTS_WITH_IDS) {
    reportDuplicates(
      (content[listName] ?? []).map(({ id }, index) => [
        id,
        [listName, index, 'id'],
      ]),
      report,
    );
  }
  checkListTexts(content, report);
  checkFields(content, report);
  checkFieldReferences(content, report);
  checkRules(content, report);
  checkSteps(content, report);
  checkRoutes(content, report);
  checkTemplates(content).forEach(({ code, path, message }) =>
    report(code, path, message),
  );
  return problems;
}

/**
 * Returns every reason why `input` cannot be published, with paths from the definition's root.
 * A problem of size or shape ends the check. Without `references`, the tenant's ids are not checked.
 */
export function validateServiceDefinition(
  input: unknown,
  references?: DefinitionReferences,
): DefinitionProblem[] {
  const limitProblems = checkLimits(input);
  if (limitProblems.length > 0) {
    return limitProblems;
  }
  const result = serviceDefinitionSchema.safeParse(input);
  if (!result.success) {
    return convertZodIssues(result.error);
  }
  const definition = result.data;
  const problems = checkContent(definition.content);
  if (localizeText(definition.service.name, 'en').trim() === '') {
    problems.unshift({
      code: 'missing-text',
      path: ['service', 'name'],
      message: 'The service has no name',
    });
  }
  return references
    ? [...problems, ...checkReferences(definition, references)]
    : problems;
}
