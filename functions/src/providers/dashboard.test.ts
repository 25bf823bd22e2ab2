import { globalAgent } from 'node:https';
import { startHttpsServer } from '../../../test/support/startHttpsServer';
import { createTransactionDashboard } from './dashboard';

let server;
beforeAll(async () => {
  server = await startHttpsServer({
    '/dashboard/transactions': response => response.end('{"accepted":true}'),
  });
  globalAgent.options.ca = server.certificate;
});
afterAll(() => server.stop());

test('reports a day whose only fee is a reversal', async () => {
  const dashboard = createTransactionDashboard({
    url: server.url,
    signingKey: 'k'.repeat(32),
  });
  const report = {
    tenantId: 'mh',
    date: '2027-01-11',
    services: [
      {
        serviceId: 'mh-income',
        received: 0,
        approved: 0,
        rejected: 0,
        withdrawn: 1,
        feesPaise: -6900,
      },
    ],
  };

  await dashboard.reportCounts(report, 'key1');

  expect(JSON.parse(server.requests[0].body)).toEqual(report);
});
