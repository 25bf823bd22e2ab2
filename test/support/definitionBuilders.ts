import { parseServiceVersion } from '@arzi/domain';

export function createField(key, type = 'text', overrides = {}) {
  return { key, type, label: { en: key }, required: false, ...overrides };
}

export function createStep(id, order, overrides = {}) {
  return {
    id,
    order,
    role: 'clerk',
    departmentId: 'mh-revenue',
    actor: 'official',
    formFields: [],
    ...overrides,
  };
}

export function createRule(effect, target, when, overrides = {}) {
  const id = `${effect}-${target}`.replace(/[^\w-]/g, '_');
  return { id, effect, target, when, ...overrides };
}

/** Only the properties that every version must have. */
export function createContent(overrides = {}) {
  return {
    fields: [],
    steps: [],
    rules: [],
    fee: 0,
    needsIdentity: false,
    needsESign: false,
    outputTemplate: 'Issued to {{ beneficiary.name }}.',
    slaDays: 7,
    ...overrides,
  };
}

export function createVersion(overrides = {}) {
  return parseServiceVersion({
    serviceId: 'mh-sample',
    version: 1,
    publishedAt: '2027-01-01T00:00:00Z',
    ...createContent(overrides),
  });
}

export function createDefinition(contentOverrides = {}, serviceOverrides = {}) {
  return {
    service: {
      tenantId: 'mh',
      departmentId: 'mh-revenue',
      slug: 'sample',
      name: { en: 'Sample certificate' },
      category: 'statutory',
      modes: ['online'],
      ...serviceOverrides,
    },
    content: createContent(contentOverrides),
  };
}

export const SAMPLE_FILE_REF = {
  id: 'file-1',
  name: 'proof.pdf',
  contentType: 'application/pdf',
  size: 1024,
  sha256: 'a'.repeat(64),
};
