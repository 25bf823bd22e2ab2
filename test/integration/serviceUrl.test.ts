import { getServiceUrl } from '@arzi/domain';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

test("the address that the app shares opens the service's public page", async () => {
  const tenant = { id: 'mh', baseUrl: await server.serveRoutes() };

  const response = await fetch(
    getServiceUrl(tenant, { slug: 'revenue' }, { slug: 'income' }),
  );

  expect(response.status).toBe(200);
});
