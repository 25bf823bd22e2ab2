import type { FormField, Mode, Tenant, WorkflowStep } from '@arzi/domain';
import { formatText } from '../components/format';
import { listOptions, type Option } from '../forms/choiceInputs';

export const MODE_OPTIONS = listOptions<Mode>({
  online: 'In the app',
  kiosk: 'At a service centre',
  office: 'At the office',
});

export const ACTOR_LABELS: Record<WorkflowStep['actor'], string> = {
  official: 'An official',
  citizen: 'The applicant',
  automatic: 'Automatic',
  webService: 'A web service',
};

export function describeActor(
  { actor, role }: WorkflowStep,
  tenant: Tenant,
): string {
  return actor === 'official'
    ? formatText(tenant.roleNames[role]) || role
    : ACTOR_LABELS[actor];
}

export function getFieldName(field: FormField): string {
  return formatText(field.label) || field.key;
}

export function getStepName(step: WorkflowStep, index: number): string {
  return formatText(step.name) || `Step ${index + 1}`;
}

export function listFieldOptions(
  fields: FormField[],
  type?: FormField['type'],
): Option[] {
  return fields
    .filter(field => type === undefined || field.type === type)
    .map(field => ({ value: field.key, label: getFieldName(field) }));
}

export function listAnswerOptions({
  options = [],
  optionLabels,
}: FormField): Option[] {
  return options.map(value => ({
    value,
    label: formatText(optionLabels?.[value]) || value,
  }));
}

export function listRoleOptions({ roleNames }: Tenant): Option[] {
  return Object.entries(roleNames)
    .map(([value, name]) => ({ value, label: formatText(name) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** Empty when the tenant has no official role yet, which validation reports. */
export function getDefaultRole(tenant: Tenant): string {
  return listRoleOptions(tenant)[0]?.value ?? '';
}
