import { serviceDefinitionSchema, type ServiceDefinition } from '@arzi/domain';
import { validateServiceDefinition } from '@arzi/domain/src/authoring';
import { get } from 'es-toolkit/compat';
import { describeIssue } from '../forms/describeIssue';
import type { Problem } from '../forms/problems';
import type { Workspace } from '../services/catalogueService';

const listIds = (records: { id: string }[]) => records.map(record => record.id);

/** The domain's validation, with the schema's refusals worded for people. */
export function listProblems(
  definition: ServiceDefinition,
  {
    departments,
    offices,
    endpoints,
  }: Pick<Workspace, 'departments' | 'offices' | 'endpoints'>,
): Problem[] {
  const { error } = serviceDefinitionSchema.safeParse(definition, {
    error: describeIssue,
  });
  if (error) {
    return error.issues.map(({ path, message }) => ({
      path: path.map(String),
      message,
    }));
  }
  const problems = validateServiceDefinition(definition, {
    departmentIds: listIds(departments),
    officeIds: listIds(offices),
    endpointIds: listIds(endpoints),
  });
  return problems.map(({ path, message }) => ({
    path,
    message: get(definition, path) === '' ? 'Fill this in.' : message,
  }));
}
