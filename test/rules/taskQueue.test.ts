import { createStepTasksQuery, createTaskQueueQuery } from '@arzi/domain';
import {
  SAMPLE_APPLICATION,
  createRulesEnvironment,
} from '../support/createRulesEnvironment';
import { expectIndexed } from '../support/indexes';

const CONTEXT = {
  queueKeys: [SAMPLE_APPLICATION.queueKey],
  tenantCode: 'MH',
  today: '2027-01-11',
};
const FILTERS = {
  'no filter': {},
  'a service': { serviceId: 'mh-income' },
  'a department': { departmentId: 'mh-revenue' },
  'an age band': { ageBandId: '8-15' },
  'every filter': {
    serviceId: 'mh-income',
    departmentId: 'mh-revenue',
    ageBandId: 'over-30',
  },
  'a name': { searchText: 'asha' },
  'a number': { searchText: 'mh-income' },
};
const STEP = { serviceId: 'mh-income', version: 1, currentStepId: 'scrutiny' };
const QUERIES = ['own', 'escalated'].flatMap(scope => [
  ...Object.entries(FILTERS).map(([name, filters]) => [
    `${scope} tasks with ${name}`,
    createTaskQueueQuery(CONTEXT, { scope, ...filters }),
  ]),
  [
    `${scope} tasks on one step`,
    createStepTasksQuery(CONTEXT, { scope, ageBandId: '0-7' }, STEP),
  ],
]);
let environment;

function runQuery(firestore, { collection, filters, orderBy }) {
  const filteredQuery = filters.reduce(
    (query, filter) => query.where(...filter),
    firestore.collection(collection),
  );
  return orderBy
    .reduce((query, order) => query.orderBy(...order), filteredQuery)
    .get();
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.stop());

test.each(QUERIES)('the query for %s has its index', (_name, spec) => {
  expectIndexed(spec);
});

test.each(QUERIES)('an official lists %s', async (_name, spec) => {
  await expect(
    runQuery(environment.clients.official, spec),
  ).resolves.toBeDefined();
});

test.each(['own', 'escalated'])(
  'only the holder of a queue key lists its %s tasks',
  async scope => {
    const spec = createTaskQueueQuery(CONTEXT, { scope });
    expect(
      await environment.listAllowedActors(firestore =>
        runQuery(firestore, spec),
      ),
    ).toEqual(['official']);
  },
);

test("a query that adds another office's key is denied", async () => {
  const queueKeys = [...CONTEXT.queueKeys, 'mh/mh-revenue/mh-mulshi/clerk'];
  const spec = createTaskQueueQuery(
    { ...CONTEXT, queueKeys },
    { scope: 'own' },
  );
  await expect(
    runQuery(environment.clients.official, spec),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
