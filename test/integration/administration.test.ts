import {
  listFailedJobsContract,
  retryJobContract,
  saveTenantMemberContract,
  tenantSchema,
  updateTenantSettingsContract,
} from '@arzi/domain';
import { createTenant } from '../../functions/src/administration/createTenant';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

describe('settings', () => {
  test('an administrator changes only the editable settings of their tenant', async () => {
    const tenant = await server.readDocument('tenants/tn');

    await server.call('tn-tenantAdmin', updateTenantSettingsContract, {
      ...tenant,
      languages: ['en'],
      code: 'XX',
      qrPublicKeys: {},
    });

    expect(await server.readDocument('tenants/tn')).toEqual({
      ...tenant,
      languages: ['en'],
    });
  });

  test("a new department belongs to the caller's tenant", async () => {
    const record = {
      slug: 'transport',
      name: { en: 'Transport' },
      tenantId: 'mh',
    };

    await server.call('tn-tenantAdmin', saveTenantMemberContract, {
      collection: 'departments',
      record,
    });

    expect(await server.readDocument('departments/tn-transport')).toMatchObject(
      { tenantId: 'tn' },
    );
  });

  test('an endpoint must use HTTPS', async () => {
    const record = {
      slug: 'dues',
      name: { en: 'Dues' },
      url: 'http://dues.example.test',
    };

    await expect(
      server.call('mh-tenantAdmin', saveTenantMemberContract, {
        collection: 'endpoints',
        record,
      }),
    ).rejects.toMatchObject({ code: 'invalid-request' });
  });
});

describe('failed jobs', () => {
  let jobId;
  beforeEach(async () => {
    const { id } = await server.createApplication({ serviceId: 'mh-birth' });
    jobId = `addToTotals_${id}_1`;
    await server.mergeDocument(`jobs/${jobId}`, {
      status: 'failed',
      attempts: 30,
      lastError: 'Down',
    });
  });

  test('are listed without their payload', async () => {
    const { jobs } = await server.call(
      'mh-tenantAdmin',
      listFailedJobsContract,
      {},
    );

    expect(jobs).toContainEqual({
      id: jobId,
      type: 'addToTotals',
      attempts: 30,
      lastError: 'Down',
      createdAt: expect.any(String),
    });
  });

  test('run again after Retry', async () => {
    await server.call('mh-tenantAdmin', retryJobContract, { jobId });
    await server.runJobs();

    expect((await server.readDocument(`jobs/${jobId}`)).status).toBe('done');
  });

  test('cannot be retried by another tenant', async () => {
    await expect(
      server.call('tn-tenantAdmin', retryJobContract, { jobId }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('createTenant', () => {
  const defineTenant = id =>
    tenantSchema.parse({
      id,
      code: 'KA',
      kind: 'state',
      name: 'Karnataka',
      authorityName: { en: 'Government of Karnataka' },
      languages: ['en'],
      baseUrl: 'https://services.example.test',
    });

  test('makes the first account an administrator', async () => {
    await createTenant(server, defineTenant('ka'), 'First@example.test');

    expect(
      (await server.auth.getUserByEmail('first@example.test')).customClaims,
    ).toMatchObject({ tenantId: 'ka', roles: ['tenantAdmin'] });
  });

  test.each([
    ['mh', 'already-exists'],
    ['files', 'invalid-request'],
  ])('refuses the id %s', async (id, code) => {
    await expect(
      createTenant(server, defineTenant(id), 'second@example.test'),
    ).rejects.toMatchObject({ code });
  });

  test('refuses an account that someone registered without verifying it', async () => {
    await server.auth.createUser({ email: 'unverified@example.test' });

    await expect(
      createTenant(server, defineTenant('kl'), 'unverified@example.test'),
    ).rejects.toMatchObject({ code: 'contact-unverified' });
  });
});
