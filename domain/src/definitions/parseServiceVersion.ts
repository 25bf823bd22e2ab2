import { convertZodIssues, createDefinitionError } from './problems';
import { serviceVersionSchema, type ServiceVersion } from './schema';

/** Throws `definition-invalid`, listing each problem with its path. */
export function parseServiceVersion(input: unknown): ServiceVersion {
  const result = serviceVersionSchema.safeParse(input);
  if (!result.success) {
    throw createDefinitionError(convertZodIssues(result.error));
  }
  return result.data;
}
