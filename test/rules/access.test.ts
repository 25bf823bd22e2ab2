import {
  ACTORS,
  SAMPLE_APPLICATION,
  createRulesEnvironment,
} from '../support/createRulesEnvironment';

const CASE_READERS = ['owner', 'official', 'operator', 'admin'];
const CASE_STAFF = ['official', 'admin'];
const SERVER_ONLY_COLLECTIONS = [
  'files',
  'chunks',
  'fileUploads',
  'otps',
  'counters',
  'publications',
  'rateLimits',
  'jobs',
  'identityAttempts',
  'devMessages',
  'devState',
  'unknown',
];

/** Documents that only the server writes, with those who may read them. */
const SERVER_DOCUMENTS = [
  ['tenants/mh', {}, ACTORS],
  ['departments/mh-revenue', {}, ACTORS],
  ['offices/mh-haveli', {}, ACTORS],
  ['services/mh-birth', {}, ACTORS],
  ['services/mh-birth/versions/1', {}, ACTORS],
  [
    'endpoints/mh-tax',
    { tenantId: 'mh' },
    ['designer', 'peerDesigner', 'otherDepartmentDesigner', 'tenantAdmin'],
  ],
  ['staff/owner', { tenantId: 'mh' }, ['owner', 'tenantAdmin']],
  ['applications/sample', SAMPLE_APPLICATION, CASE_READERS],
  ['applications/sample/actions/s1', {}, CASE_READERS],
  ['applications/sample/notes/s1', {}, CASE_STAFF],
  ['officialData/sample', {}, CASE_STAFF],
  ['documents/document1', { applicationId: 'sample' }, CASE_READERS],
  ['feedback/sample', {}, CASE_READERS],
  ['identityChecks/check1', { uid: 'owner' }, []],
  ['signatures/signature1', { uid: 'owner' }, []],
  ['dailyTotals/totals1', { departmentId: 'mh-revenue' }, ['admin']],
  ...SERVER_ONLY_COLLECTIONS.map(collection => [
    `${collection}/owner`,
    { uid: 'owner', ownerUid: 'owner' },
    [],
  ]),
];

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.store(Object.fromEntries(SERVER_DOCUMENTS));
});
afterAll(() => rules.stop());

describe.each(SERVER_DOCUMENTS)('%s', (path, data, expectedReaders) => {
  test('is read only by its readers', async () => {
    expect(
      await rules.listAllowedActors(firestore => firestore.doc(path).get()),
    ).toEqual(expectedReaders);
  });

  test('is written by no client', async () => {
    const writers = await rules.listAllowedActors(firestore =>
      Promise.any([
        firestore.doc(`${path}-new`).set(data),
        firestore.doc(path).update({ status: 'approved' }),
        firestore.doc(path).delete(),
      ]).catch(error => Promise.reject(error.errors[0])),
    );
    expect(writers).toEqual([]);
  });
});

describe('lists of applications', () => {
  const listAllowed = (...filter) =>
    rules.listAllowedActors(firestore =>
      firestore
        .collection('applications')
        .where(...filter)
        .get(),
    );

  test.each([
    [['applicantUid', '==', 'owner'], ['owner']],
    [['operatorUid', '==', 'operator'], ['operator']],
    [['queueKey', 'in', [SAMPLE_APPLICATION.queueKey]], ['official']],
    [['escalationQueueKey', 'in', [SAMPLE_APPLICATION.queueKey]], ['official']],
    [['departmentId', '==', 'mh-revenue'], ['admin']],
    [['tenantId', '==', 'mh'], []],
  ])('%j is open to %j', async (filter, expectedActors) => {
    expect(await listAllowed(...filter)).toEqual(expectedActors);
  });
});

test("an operator's access ends at handover", async () => {
  await rules.store({
    'applications/handedOver': { ...SAMPLE_APPLICATION, operatorUid: null },
  });

  expect(
    await rules.listAllowedActors(firestore =>
      firestore.doc('applications/handedOver').get(),
    ),
  ).not.toContain('operator');
});

test('an official cannot read the internal record of their own application', async () => {
  await rules.store({
    'applications/own': { ...SAMPLE_APPLICATION, applicantUid: 'official' },
    'officialData/own': {},
  });

  expect(
    await rules.listAllowedActors(firestore =>
      firestore.doc('officialData/own').get(),
    ),
  ).toEqual(['admin']);
});
