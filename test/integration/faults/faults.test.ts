import { createTestServer } from '../../support/createTestServer';
import { createFaultInjector } from './faultInjector';
import { runFaultScenario } from './runFaultScenario';

const APPLICATION_COUNT = Number(process.env.FAULT_APPLICATION_COUNT ?? 16);
const SEED = Number(process.env.FAULT_SEED ?? 20270111);
const TIMEOUT_MS = 300_000 + APPLICATION_COUNT * 3000;

const server = createTestServer();
const faults = createFaultInjector(SEED);
const list = (collection, ...filters) =>
  server.listDocuments({ collection, filters });
const listSorted = (records, key) => records.map(record => record[key]).sort();
const sum = numbers => numbers.reduce((total, number) => total + number, 0);
let acknowledgedApplications;
let applications;

beforeAll(async () => {
  await server.seedCatalogue();
  acknowledgedApplications = await runFaultScenario(
    server,
    faults,
    APPLICATION_COUNT,
  );
  applications = await list('applications');
}, TIMEOUT_MS);

afterAll(() => {
  faults.stop();
  return server.stop();
});

test('handlers were aborted', () => {
  expect(faults.getAbortCount()).toBeGreaterThan(APPLICATION_COUNT);
});

test('every application is delivered', () => {
  expect(listSorted(applications, 'status')).toEqual(
    Array(APPLICATION_COUNT).fill('delivered'),
  );
});

test('every application keeps the number on its acknowledgement', () => {
  expect(listSorted(applications, 'number')).toEqual(
    listSorted(acknowledgedApplications, 'number'),
  );
});

test('no number is used twice or skipped', async () => {
  expect(new Set(listSorted(applications, 'number')).size).toBe(
    APPLICATION_COUNT,
  );
  expect(sum(listSorted(await list('counters'), 'sequence'))).toBe(
    APPLICATION_COUNT,
  );
});

test('every fee is charged once', async () => {
  const keptPayments = await list('payments', [
    'status',
    'in',
    ['success', 'refunding'],
  ]);

  expect(listSorted(keptPayments, 'applicationId')).toEqual(
    listSorted(
      applications.filter(application => application.feePaise > 0),
      'id',
    ),
  );
});

test('every application is decided once', async () => {
  const approvals = await server.listDocuments({
    collection: 'actions',
    isCollectionGroup: true,
    filters: [['type', '==', 'approve']],
  });

  expect(listSorted(approvals, 'applicationId')).toEqual(
    listSorted(applications, 'id'),
  );
});

test('every application has one document, pushed to the locker once', async () => {
  const outputs = await list('documents', [
    'kind',
    'in',
    ['certificate', 'licence', 'ticket'],
  ]);

  expect(listSorted(outputs, 'applicationId')).toEqual(
    listSorted(applications, 'id'),
  );
  expect(await server.listMessages({ provider: 'locker' })).toHaveLength(
    APPLICATION_COUNT,
  );
});

test('the daily totals equal a recount', async () => {
  const totals = await list('dailyTotals');
  const sumTotal = name => sum(totals.map(({ counts }) => counts[name] ?? 0));

  expect(['received', 'disposed', 'feesPaise'].map(sumTotal)).toEqual([
    APPLICATION_COUNT,
    APPLICATION_COUNT,
    sum(applications.map(application => application.feePaise)),
  ]);
});
