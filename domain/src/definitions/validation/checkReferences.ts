import type { DefinitionProblem, ProblemCode, ProblemPath } from '../problems';
import type { ServiceDefinition } from '../schema';

/** The ids that the definition's tenant has registered. */
export interface DefinitionReferences {
  departmentIds: string[];
  officeIds: string[];
  endpointIds: string[];
}

function checkId(
  id: string | undefined,
  knownIds: string[],
  code: ProblemCode,
  path: ProblemPath,
): DefinitionProblem[] {
  return id === undefined || knownIds.includes(id)
    ? []
    : [{ code, path, message: `"${id}" is not registered with this tenant` }];
}

export function checkReferences(
  { service, content }: ServiceDefinition,
  { departmentIds, officeIds, endpointIds }: DefinitionReferences,
): DefinitionProblem[] {
  return [
    ...checkId(service.departmentId, departmentIds, 'unknown-department', [
      'service',
      'departmentId',
    ]),
    ...content.steps.flatMap((step, index) => [
      ...checkId(step.departmentId, departmentIds, 'unknown-department', [
        'content',
        'steps',
        index,
        'departmentId',
      ]),
      ...checkId(step.webService?.endpointId, endpointIds, 'unknown-endpoint', [
        'content',
        'steps',
        index,
        'webService',
        'endpointId',
      ]),
    ]),
    ...Object.entries(content.officeRouting?.officeIdByValue ?? {}).flatMap(
      ([value, officeId]) =>
        checkId(officeId, officeIds, 'unknown-office', [
          'content',
          'officeRouting',
          'officeIdByValue',
          value,
        ]),
    ),
  ];
}
