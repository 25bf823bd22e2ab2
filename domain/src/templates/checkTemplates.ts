import { getErrorMessage } from '../common/errors';
import { listAllFields } from '../definitions/listFields';
import type { DefinitionProblem, ProblemPath } from '../definitions/problems';
import type { VersionContent } from '../definitions/schema';
import { BUILT_IN_PLACEHOLDERS } from './renderOutputTemplate';
import { templateEngine } from './templateEngine';

function checkTemplate(
  template: string,
  path: ProblemPath,
  knownPlaceholders: Set<string>,
): DefinitionProblem[] {
  try {
    return templateEngine
      .globalFullVariablesSync(template)
      .filter(placeholder => !knownPlaceholders.has(placeholder))
      .map(placeholder => ({
        code: 'unknown-placeholder',
        path,
        message: `Unknown placeholder "${placeholder}"`,
      }));
  } catch (error) {
    return [{ code: 'template-error', path, message: getErrorMessage(error) }];
  }
}

export function checkTemplates(content: VersionContent): DefinitionProblem[] {
  const knownPlaceholders = new Set([
    ...BUILT_IN_PLACEHOLDERS,
    ...listAllFields(content).map(field => field.key),
  ]);
  return [
    ...checkTemplate(
      content.outputTemplate,
      ['outputTemplate'],
      knownPlaceholders,
    ),
    ...Object.entries(content.output?.templates ?? {}).flatMap(
      ([language, template]) =>
        checkTemplate(
          template,
          ['output', 'templates', language],
          knownPlaceholders,
        ),
    ),
  ];
}
