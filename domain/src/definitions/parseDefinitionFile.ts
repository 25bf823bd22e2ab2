import { getErrorMessage } from '../common/errors';
import { convertZodIssues, createDefinitionError } from './problems';
import { serviceDefinitionSchema, type ServiceDefinition } from './schema';
import { checkLimits, checkTextSize } from './validation/checkLimits';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch (error) {
    throw createDefinitionError([
      { code: 'invalid-json', path: [], message: getErrorMessage(error) },
    ]);
  }
}

/**
 * Reads an exported definition, with or without a byte-order mark. Throws `definition-invalid`
 * for bad JSON, size or shape only, so that a file with a faulty rule can still be edited.
 */
export function parseDefinitionFile(text: string): ServiceDefinition {
  const sizeProblems = checkTextSize(text);
  if (sizeProblems.length > 0) {
    throw createDefinitionError(sizeProblems);
  }
  const input = parseJson(text);
  const limitProblems = checkLimits(input);
  if (limitProblems.length > 0) {
    throw createDefinitionError(limitProblems);
  }
  const result = serviceDefinitionSchema.safeParse(input);
  if (!result.success) {
    throw createDefinitionError(convertZodIssues(result.error));
  }
  return result.data;
}
