import { SAMPLE_TENANTS } from '../../dev/seed/catalogue';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
const serviceIds = [
  ...new Set(
    SAMPLE_TENANTS.flatMap(({ definitions }) =>
      definitions.map(({ service }) => `${service.tenantId}-${service.slug}`),
    ),
  ),
];

beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

test.each(serviceIds)(
  '%s runs from application to document on its definition alone',
  async serviceId => {
    const { id } = await server.createApplication({
      serviceId,
      until: 'decided',
    });
    await server.runJobs();

    const application = await server.readDocument(`applications/${id}`);
    expect(application.status).toBe('delivered');
    expect(
      await server.readDocument(`documents/${application.documentIds.output}`),
    ).toMatchObject({
      applicationId: id,
      kind: expect.stringMatching(/certificate|licence|ticket/),
    });
  },
);
