import fc from 'fast-check';
import { sendSandboxCallback } from '../../dev/functions/fakePayments';
import { createTestServer } from '../support/createTestServer';
import {
  createPaymentHelpers,
  setUpPaymentServer,
} from '../support/paymentHelpers';

const MAX_CHECK_INTERVAL_MS = 6 * 60 * 60_000;
const EXPECTED_REFUSALS = [
  'payment-in-progress',
  'action-not-allowed',
  'revision-conflict',
];
const server = createTestServer();
const helpers = createPaymentHelpers(server);

beforeAll(() => setUpPaymentServer(server));
afterAll(() => server.stop());

const eventArbitrary = fc.record({
  type: fc.oneof(
    { weight: 4, arbitrary: fc.constant('retry') },
    { weight: 12, arbitrary: fc.constantFrom('pay', 'fail', 'callback') },
    { weight: 6, arbitrary: fc.constantFrom('poll', 'cancel', 'reconcile') },
    { weight: 2, arbitrary: fc.constantFrom('stayPending', 'withdraw') },
  ),
  index: fc.nat(20),
  isConcurrentWithNext: fc.boolean(),
});

async function reconcile() {
  server.advanceTime(MAX_CHECK_INTERVAL_MS);
  await server.runScheduledTasks('reconcilePayments');
}

/** A callback is any report that the gateway has ever made, so it can be stale or repeated. */
async function applyEvent({ application, payments, reports }, { type, index }) {
  const payment = payments[index % payments.length];
  switch (type) {
    case 'retry':
      await helpers.cancelPayment(payments.at(-1));
      return payments.push(
        await helpers.startPayment(application, {
          gatewayId: index % 2 === 0 ? 'cards' : 'treasury',
        }),
      );
    case 'callback':
      return expect(
        await sendSandboxCallback(reports[index % reports.length]),
      ).toBe(204);
    case 'poll':
      return helpers.checkPayment(payment);
    case 'cancel':
      return helpers.cancelPayment(payment);
    case 'reconcile':
      return reconcile();
    case 'withdraw':
      return helpers.withdrawApplication(application);
    default:
      await server.answerPayment(payment.id, type);
      return reports.push(await helpers.readGatewayOrder(payment));
  }
}

/** Returns the application's payments, each with the gateway's record, once the server has caught up. */
async function runEvents(events) {
  const application = await helpers.createUnpaidApplication();
  const firstPayment = await helpers.startPayment(application);
  const run = {
    application,
    payments: [firstPayment],
    reports: [await helpers.readGatewayOrder(firstPayment)],
  };
  const startedEvents = [];
  for (const event of events) {
    startedEvents.push(
      applyEvent(run, event).catch(error => {
        expect(EXPECTED_REFUSALS).toContain(error.code);
      }),
    );
    if (!event.isConcurrentWithNext) {
      await Promise.all(startedEvents);
    }
  }
  await Promise.all(startedEvents);
  await reconcile();
  await server.runJobs();
  return {
    application: await helpers.readApplication(application),
    attempts: await Promise.all(
      (await helpers.listPayments(application)).map(async payment => ({
        payment,
        order: await helpers.readGatewayOrder(payment),
      })),
    ),
  };
}

function getExpectedStatuses(order, application) {
  if (order.status !== 'success') {
    return ['initiated', 'pending', 'failed'];
  }
  const isKept =
    application.paymentStatus === 'success' &&
    application.paymentId === order.paymentId;
  return [isKept ? 'success' : 'refunded'];
}

test('in any order of events an application keeps at most one charge, and every other capture is refunded', async () => {
  let refundCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 8, maxLength: 14 }),
      async events => {
        const { application, attempts } = await runEvents(events);
        for (const { payment, order } of attempts) {
          expect(getExpectedStatuses(order, application)).toContain(
            payment.status,
          );
          expect(order.isRefunded).toBe(payment.status === 'refunded');
          refundCount += Number(order.isRefunded);
        }
        expect(application.status === 'awaiting_payment').toBe(
          application.decision === null &&
            attempts.every(({ order }) => order.status !== 'success'),
        );
      },
    ),
    { seed: 20270111, numRuns: 20, endOnFailure: true },
  );
  // The seed must exercise refunds, or the property proves little.
  expect(refundCount).toBeGreaterThan(0);
}, 600_000);
