import { randomUUID } from 'node:crypto';
import {
  decideApplicationContract,
  decideInBulkContract,
  replyToQueryContract,
  withdrawApplicationContract,
} from '@arzi/domain';
import { getLogin } from '../../dev/seed/logins';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

const createBirth = () => server.createApplication({ serviceId: 'mh-birth' });
const target = ({ id, revision }) => ({
  idempotencyKey: randomUUID(),
  applicationId: id,
  expectedRevision: revision,
});
const decide = (request, uid = 'mh-registrar') =>
  server.call(uid, decideApplicationContract, {
    comment: 'A reason',
    ...request,
  });
const listHistory = (id, collection = 'actions') =>
  server.listDocuments({
    collection: `applications/${id}/${collection}`,
    orderBy: [['sequence', 'asc']],
  });

describe('decideApplication', () => {
  test('of two concurrent decisions one commits and the other gets a conflict', async () => {
    const application = await createBirth();

    const results = await Promise.allSettled(
      ['approve', 'reject'].map(action =>
        decide({ ...target(application), action }),
      ),
    );

    expect(
      results.map(result => result.reason?.code ?? 'committed').sort(),
    ).toEqual(['committed', 'revision-conflict']);
    expect(await listHistory(application.id)).toHaveLength(2);
  });

  test('a replay returns the first result and records nothing', async () => {
    const request = { ...target(await createBirth()), action: 'approve' };
    const firstResponse = await decide(request);

    expect(await decide(request)).toEqual(firstResponse);
    expect(await listHistory(request.applicationId)).toHaveLength(2);
  });

  test("an official enrolled by e-mail cannot decide a walk-in's application that names their mobile number", async () => {
    const application = await server.createApplication({
      serviceId: 'mh-birth',
      isWalkIn: true,
    });
    await server.mergeDocument(`applications/${application.id}`, {
      applicantMobile: getLogin('mh-registrar').mobile,
    });

    await expect(
      decide({ ...target(application), action: 'approve' }),
    ).rejects.toMatchObject({ code: 'conflict-of-interest' });
  });

  test('an internal comment is stored only in the notes', async () => {
    const application = await createBirth();
    await decide({
      ...target(application),
      action: 'approve',
      comment: 'Internal remark',
    });

    const publicRecords = [
      await server.readDocument(`applications/${application.id}`),
      await listHistory(application.id),
    ];
    expect(JSON.stringify(publicRecords)).not.toContain('Internal remark');
    expect(await listHistory(application.id, 'notes')).toMatchObject([
      { comment: 'Internal remark' },
    ]);
  });

  test.each([
    'citizen',
    'mh-tehsildar',
    'tn-tahsildar',
    'mh-admin',
    'mh-operator',
  ])('%s cannot decide a birth certificate', async uid => {
    await expect(
      decide({ ...target(await createBirth()), action: 'approve' }, uid),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test("an approval without the official's e-signature is refused where the service needs one", async () => {
    const application = await server.createApplication({
      serviceId: 'mh-caste',
      until: 'decision',
    });

    await expect(
      decide(
        { ...target(application), action: 'approve' },
        'mh-subDivisionalOfficer',
      ),
    ).rejects.toMatchObject({ code: 'signature-required' });
  });
});

describe('decideInBulk', () => {
  const createRequest = applications => ({
    idempotencyKey: randomUUID(),
    action: 'approve',
    serviceId: 'mh-birth',
    version: 1,
    stepId: 'registration',
    items: applications.map(({ id, revision }) => ({
      applicationId: id,
      expectedRevision: revision,
    })),
  });
  const listErrorCodes = async request =>
    (
      await server.call('mh-registrar', decideInBulkContract, request)
    ).results.map(result => result.errorCode);

  test('reports each item, and a failure does not stop the others', async () => {
    const applications = [
      await createBirth(),
      await createBirth(),
      { id: 'unknown', revision: 1 },
    ];
    await server.actOnApplication(applications[0].id);

    expect(await listErrorCodes(createRequest(applications))).toEqual([
      'revision-conflict',
      null,
      'not-found',
    ]);
  });

  test('refuses an item of another service', async () => {
    const death = await server.createApplication({
      serviceId: 'mh-death',
      until: 'registration',
    });

    expect(await listErrorCodes(createRequest([death]))).toEqual([
      'action-not-allowed',
    ]);
  });

  test('a replay reports success and decides once', async () => {
    const application = await createBirth();
    const request = createRequest([application]);
    await listErrorCodes(request);

    expect(await listErrorCodes(request)).toEqual([null]);
    expect(await listHistory(application.id)).toHaveLength(2);
  });

  test('refuses more than 100 items', async () => {
    const applications = Array.from({ length: 101 }, (_, index) => ({
      id: `id${index}`,
      revision: 1,
    }));

    await expect(
      listErrorCodes(createRequest(applications)),
    ).rejects.toMatchObject({ code: 'invalid-request' });
  });
});

describe("the applicant's actions", () => {
  async function createReturnedApplication(serviceId) {
    const { id } = await server.createApplication({
      serviceId,
      until: serviceId === 'mh-birth' ? 'registration' : 'scrutiny',
    });
    return server.actOnApplication(id, {
      action: 'return',
      comment: 'Check the address',
      flaggedKeys: ['address'],
    });
  }

  test('a stranger cannot reply', async () => {
    const request = {
      ...target(await createReturnedApplication('mh-birth')),
      comment: 'Done',
    };

    await expect(
      server.call('citizen2', replyToQueryContract, request),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('a reply that edits a signed form must be signed again', async () => {
    const request = {
      ...target(await createReturnedApplication('mh-income')),
      values: { address: '1 New Road' },
    };

    await expect(
      server.call('citizen', replyToQueryContract, request),
    ).rejects.toMatchObject({ code: 'signature-required' });
  });

  test('a withdrawn application leaves the queue', async () => {
    const { application } = await server.call(
      'citizen',
      withdrawApplicationContract,
      target(await createBirth()),
    );

    expect(application).toMatchObject({ status: 'withdrawn', queueKey: null });
  });

  test('a stranger cannot withdraw', async () => {
    await expect(
      server.call(
        'citizen2',
        withdrawApplicationContract,
        target(await createBirth()),
      ),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
