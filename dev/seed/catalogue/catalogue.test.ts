import {
  compileForm,
  compileStepForm,
  evaluateForm,
  parseServiceVersion,
} from '@arzi/domain';
import {
  listMissingTranslations,
  validateServiceDefinition,
} from '@arzi/domain/src/authoring';
import { SAMPLE_FILE_REF } from '../../../test/support/definitionBuilders';
import { SAMPLE_TENANTS } from '.';
import { createSampleStepValues, createSampleValues } from './sampleValues';

const today = '2027-01-11';
const indexes = Array.from({ length: 60 }, (_, index) => index);
const samples = SAMPLE_TENANTS.flatMap(sampleTenant =>
  sampleTenant.definitions.map(definition => ({
    ...sampleTenant,
    definition,
    serviceId: `${sampleTenant.tenant.id}-${definition.service.slug}`,
  })),
);

describe.each(samples)(
  '$serviceId',
  ({ serviceId, definition, tenant, departments, offices, endpoints }) => {
    it('can be published', () => {
      const references = {
        departmentIds: departments.map(({ id }) => id),
        officeIds: offices.map(({ id }) => id),
        endpointIds: endpoints.map(({ id }) => id),
      };
      expect(validateServiceDefinition(definition, references)).toEqual([]);
    });

    it("has every text in each of its tenant's languages", () => {
      expect(listMissingTranslations(definition, tenant.languages)).toEqual([]);
    });

    const version = parseServiceVersion({
      ...definition.content,
      serviceId,
      version: 1,
      publishedAt: '2027-01-01T00:00:00Z',
    });

    it.each([
      ['form', null],
      ...version.steps.map(({ id }) => [`${id} step`, id]),
    ])('has valid sample answers for its %s', (_, stepId) => {
      const form = stepId
        ? compileStepForm(version, stepId)
        : compileForm(version);
      const errors = indexes.flatMap(index => {
        const contextValues = createSampleValues(version, {
          today,
          index,
          file: SAMPLE_FILE_REF,
        });
        const values = stepId
          ? createSampleStepValues(version, stepId, { today, index })
          : contextValues;
        return Object.entries(
          evaluateForm(form, values, { today, contextValues }).errorsByKey,
        );
      });
      expect(errors).toEqual([]);
    });
  },
);
