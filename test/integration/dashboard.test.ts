import { createTestServer } from '../support/createTestServer';

let server;

beforeEach(async () => {
  server = createTestServer();
  await server.seedCatalogue();
});
afterEach(() => server.stop());

async function submitOn(date, options = {}) {
  await server.setTime(`${date}T06:00:00Z`);
  await server.createApplication({ serviceId: 'mh-birth', ...options });
  await server.runJobs();
}

async function runDailyTaskOn(date) {
  await server.setTime(`${date}T12:00:00Z`);
  await server.runScheduledTasks('reportTransactionCounts');
  await server.runJobs();
}

async function listReports() {
  const messages = await server.listMessages({ provider: 'dashboard' });
  return messages.map(message => JSON.parse(message.text));
}

async function listReportedDates() {
  return (await listReports()).map(report => report.date);
}

it("reports a service's offices as one count", async () => {
  await submitOn('2027-03-01', { index: 0, until: 'decided' });
  await submitOn('2027-03-01', { index: 1 });
  await runDailyTaskOn('2027-03-02');
  expect(await listReports()).toEqual([
    {
      tenantId: 'mh',
      date: '2027-03-01',
      services: [
        {
          serviceId: 'mh-birth',
          received: 2,
          approved: 1,
          rejected: 0,
          withdrawn: 0,
          feesPaise: 0,
        },
      ],
    },
  ]);
});

it('does not report a day that has not ended', async () => {
  await submitOn('2027-03-01');
  await runDailyTaskOn('2027-03-01');
  expect(await listReports()).toEqual([]);
});

it('catches up on the days of an outage, oldest first', async () => {
  await server.setOutage('all', true);
  await submitOn('2027-03-01', { until: 'decided' });
  await runDailyTaskOn('2027-03-02');
  await submitOn('2027-03-04');
  expect(await listReports()).toEqual([]);
  await server.setOutage('all', false);
  await runDailyTaskOn('2027-03-09');
  expect(await listReportedDates()).toEqual(['2027-03-01', '2027-03-04']);
});

it('has one effect when a later job resends an accepted day', async () => {
  await submitOn('2027-03-01');
  await runDailyTaskOn('2027-03-02');
  // As if the first job had stopped before it stored the cursor.
  await server.mergeDocument('dashboardCursors/mh', { lastDate: '2027-02-28' });
  await runDailyTaskOn('2027-03-03');
  expect(await server.readDocument('dashboardCursors/mh')).toMatchObject({
    lastDate: '2027-03-01',
  });
  expect(await listReportedDates()).toEqual(['2027-03-01']);
});
