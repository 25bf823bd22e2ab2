import { SAMPLE_TENANTS } from '../../dev/seed/catalogue';
import { createSampleSource } from '../../functions/src/documents/createSampleSource';

/** The source of a sample service's output, issued on 2027-01-15. */
export function createSampleDocumentSource(slug, language, values = {}) {
  const { tenant, departments, offices, definitions } = SAMPLE_TENANTS.find(
    sample => sample.definitions.some(({ service }) => service.slug === slug),
  );
  const definition = definitions.find(({ service }) => service.slug === slug);
  const request = {
    definition,
    tenant: { ...tenant, baseUrl: 'https://services.example.test' },
    department: departments.find(
      ({ id }) => id === definition.service.departmentId,
    ),
    language,
    values,
  };
  return {
    ...createSampleSource(request, '2027-01-15'),
    office: offices[0] ?? null,
  };
}
