import { FORMAT_VERSION } from '../common/primitives';
import {
  serviceDefinitionSchema,
  type ServiceDefinition,
  type ServiceVersion,
} from '../definitions/schema';
import type { Service } from '../model/catalogue';

type Owner = Pick<Service, 'tenantId' | 'departmentId'>;

/** The smallest service that can be published: a name field and one decision by `role`. */
export function createStarterDefinition(
  service: Owner & Pick<Service, 'slug' | 'name'>,
  role: string,
): ServiceDefinition {
  return {
    formatVersion: FORMAT_VERSION,
    service: {
      ...service,
      icon: 'document-text',
      category: 'statutory',
      modes: ['online'],
    },
    content: {
      fields: [
        {
          key: 'fullName',
          label: { en: 'Full name' },
          type: 'text',
          required: true,
          reuseKey: 'fullName',
        },
      ],
      steps: [
        {
          id: 'decision',
          order: 1,
          name: { en: 'Decision' },
          actor: 'official',
          role,
          departmentId: service.departmentId,
          formFields: [],
        },
      ],
      rules: [],
      fee: 0,
      slaDays: 15,
      needsIdentity: false,
      needsESign: false,
      beneficiary: { nameKey: 'fullName', isUsuallyApplicant: true },
      outputTemplate:
        'This is to certify that application {{ application.number }} of {{ beneficiary.name }} has been approved.',
    },
  };
}

/** A published version's content, with the service's current details. */
export function createVersionDefinition(
  service: Service,
  version: ServiceVersion,
): ServiceDefinition {
  return serviceDefinitionSchema.parse({ service, content: version });
}

/** Moves a definition, and the steps of its own department, to `owner`. */
export function transferDefinition(
  definition: ServiceDefinition,
  owner: Owner,
): ServiceDefinition {
  const { service, content } = definition;
  const steps = content.steps.map(step =>
    step.departmentId === service.departmentId
      ? { ...step, departmentId: owner.departmentId }
      : step,
  );
  return {
    ...definition,
    service: { ...service, ...owner },
    content: { ...content, steps },
  };
}
