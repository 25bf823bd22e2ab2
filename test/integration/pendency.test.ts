import {
  countPending,
  getAnalyticsContract,
  getPendencyContract,
} from '@arzi/domain';
import { SAMPLE_TENANTS } from '../../dev/seed/catalogue';
import { publishDefinition } from '../../functions/src/publishing/publishDefinition';
import { readPendency } from '../../functions/src/reports/readPendency';
import { START_TIME, createTestServer } from '../support/createTestServer';

const DAY_MS = 24 * 60 * 60_000;
const server = createTestServer();
const departmentIds = ['mh-health', 'mh-revenue'];

beforeAll(() => server.seedCatalogue());
beforeEach(async () => {
  server.setTime(START_TIME);
  await server.deleteCollection('applications');
});
afterAll(() => server.stop());

function getPendency(filters = {}, uid = 'mh-admin') {
  return server.call(uid, getPendencyContract, {
    scope: { departmentIds, ...filters },
  });
}

function createBirth(at, options = {}) {
  return server.createApplication({
    serviceId: 'mh-birth',
    values: { dateOfBirth: '2025-06-01' },
    at,
    ...options,
  });
}

function getPastTime(dayCount) {
  return new Date(Date.parse(START_TIME) - dayCount * DAY_MS).toISOString();
}

test.each([
  [0, [1, 0, 0, 0]],
  [7, [1, 0, 0, 0]],
  [8, [0, 1, 0, 0]],
  [15, [0, 1, 0, 0]],
  [16, [0, 0, 1, 0]],
  [30, [0, 0, 1, 0]],
  [31, [0, 0, 0, 1]],
])('a task aged %d days counts as %j', async (ageDays, expectedCounts) => {
  await createBirth(getPastTime(ageDays));

  expect((await getPendency()).services).toMatchObject([
    { steps: [{ stepId: 'registration', bandCounts: expectedCounts }] },
  ]);
});

// Midnight in Asia/Kolkata is 18:30 UTC.
test.each([
  ['2027-01-04T05:00:00Z', '2027-01-11T18:29:59Z', [1, 0, 0, 0]],
  ['2027-01-04T05:00:00Z', '2027-01-11T18:30:00Z', [0, 1, 0, 0]],
  ['2027-01-03T18:29:59Z', START_TIME, [0, 1, 0, 0]],
  ['2027-01-03T18:30:00Z', START_TIME, [1, 0, 0, 0]],
])(
  'a task submitted at %s and seen at %s counts as %j',
  async (submittedAt, now, expectedCounts) => {
    await createBirth(submittedAt);
    server.setTime(now);

    expect((await getPendency()).bandCountsByCategory.office).toEqual(
      expectedCounts,
    );
  },
);

test('a task is overdue only after its last day', async () => {
  await createBirth(getPastTime(5));
  await createBirth(getPastTime(6));

  expect((await getPendency()).overdueCount).toBe(1);
});

test('a decided application is not pending', async () => {
  await createBirth(START_TIME, { until: 'decided' });

  expect(countPending(await getPendency())).toBe(0);
});

test('applications that wait for the applicant are counted apart', async () => {
  await server.createApplication({ serviceId: 'mh-domicile' });
  const { id } = await createBirth(getPastTime(9));
  await server.actOnApplication(id, { action: 'return', comment: 'Unclear' });

  expect((await getPendency()).bandCountsByCategory).toMatchObject({
    office: [0, 0, 0, 0],
    payment: [1, 0, 0, 0],
    reply: [0, 1, 0, 0],
  });
});

test('the time that a task waited for a reply is reported', async () => {
  const { id } = await createBirth(getPastTime(4));
  await server.actOnApplication(id, {
    action: 'return',
    comment: 'Unclear',
    at: getPastTime(3),
  });
  await server.actOnApplication(id);

  expect((await getPendency()).averageApplicantWaitDays).toBe(3);
});

describe('with a birth in each office and an unpaid domicile certificate in Haveli', () => {
  beforeEach(async () => {
    await createBirth(getPastTime(9), { index: 0 });
    await createBirth(getPastTime(9), { index: 1 });
    await server.createApplication({ serviceId: 'mh-domicile' });
  });

  test.each([
    [{ serviceId: 'mh-birth' }, 2],
    [{ departmentIds: ['mh-revenue'] }, 1],
    [{ officeId: 'mh-mulshi' }, 1],
  ])('the filter %j leaves %d', async (filters, expectedCount) => {
    expect(countPending(await getPendency(filters))).toBe(expectedCount);
  });

  test('the analytics count the overdue tasks of each office', async () => {
    const { overdueByOffice } = await server.call(
      'mh-admin',
      getAnalyticsContract,
      {
        scope: { departmentIds },
        range: { startDate: '2027-01-11', endDate: '2027-01-11' },
      },
    );

    expect(overdueByOffice).toEqual([
      { officeId: 'mh-haveli', overdueCount: 1 },
      { officeId: 'mh-mulshi', overdueCount: 1 },
    ]);
  });
});

test('only the busiest services are broken down by step', async () => {
  await createBirth(START_TIME);
  await createBirth(START_TIME);
  await server.createApplication({
    serviceId: 'mh-domicile',
    until: 'decision',
  });
  const { services } = await readPendency(
    await server.createContext(),
    'mh',
    { departmentIds },
    1,
  );

  expect(services).toMatchObject([
    { serviceId: 'mh-birth', steps: [{ stepId: 'registration' }] },
    { serviceId: 'mh-domicile', steps: null },
  ]);
});

test('a step that only an older version has keeps its row', async () => {
  await server.createApplication({ serviceId: 'mh-death' });
  await server.createApplication({
    serviceId: 'mh-death',
    until: 'registration',
  });
  const { service, content } = SAMPLE_TENANTS.flatMap(
    sample => sample.definitions,
  ).find(definition => definition.service.slug === 'death');
  const steps = content.steps.map(step => ({ ...step, id: `new-${step.id}` }));
  await publishDefinition(await server.createContext(), {
    formatVersion: 1,
    service,
    content: { ...content, steps },
  });

  expect((await getPendency()).services[0].steps).toContainEqual(
    expect.objectContaining({
      stepId: 'registration',
      bandCounts: [1, 0, 0, 0],
    }),
  );
});

test.each(['citizen', 'mh-registrar', 'tn-admin'])(
  '%s is refused the report',
  async uid => {
    await expect(getPendency({}, uid)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

test.each([
  ['ends before it starts', '2027-01-12'],
  ['is longer than 366 days', '2026-01-10'],
])('analytics for a range that %s are refused', async (_name, startDate) => {
  const request = {
    scope: { departmentIds },
    range: { startDate, endDate: '2027-01-11' },
  };

  await expect(
    server.call('mh-admin', getAnalyticsContract, request),
  ).rejects.toMatchObject({
    code: 'invalid-request',
  });
});
