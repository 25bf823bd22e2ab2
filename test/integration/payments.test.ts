import { randomUUID } from 'node:crypto';
import { checkPaymentContract, createHistoryQuery } from '@arzi/domain';
import { createTestServer } from '../support/createTestServer';
import {
  createPaymentHelpers,
  setUpPaymentServer,
} from '../support/paymentHelpers';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const WITH_CALLBACK = { sendsCallback: true };
const server = createTestServer();
const {
  cancelPayment,
  checkPayment,
  createUnpaidApplication,
  listPayments,
  readApplication,
  readGatewayOrder,
  readPayment,
  startPayment,
  withdrawApplication,
} = createPaymentHelpers(server);
let application;

beforeAll(() => setUpPaymentServer(server));
beforeEach(async () => {
  application = await createUnpaidApplication();
});
afterEach(() => server.setOutage('payments', false));
afterAll(() => server.stop());

async function reconcileAfter(durationMs) {
  server.advanceTime(durationMs);
  await server.runScheduledTasks('reconcilePayments');
}

async function startFailedPayment(answer = 'fail') {
  const payment = await startPayment(application);
  await server.answerPayment(payment.id, answer, WITH_CALLBACK);
  return payment;
}

function listAlertJobs(kind) {
  return server.listDocuments({
    collection: 'jobs',
    filters: [
      ['payload.applicationId', '==', application.id],
      ['payload.kind', '==', kind],
    ],
  });
}

describe('starting a payment', () => {
  test("charges the application's fee, whatever amount the request names", async () => {
    const payment = await startPayment(application, { amountPaise: 1 });
    expect((await readGatewayOrder(payment)).amountPaise).toBe(6900);
  });

  test('makes one payment of a request that is sent twice at once', async () => {
    const request = { idempotencyKey: randomUUID() };
    await Promise.all([
      startPayment(application, request),
      startPayment(application, request),
    ]);
    expect(await listPayments(application)).toHaveLength(1);
  });

  test('is refused while another attempt is open', async () => {
    await startPayment(application);
    await expect(startPayment(application)).rejects.toMatchObject({
      code: 'payment-in-progress',
    });
  });

  test('is refused once the fee is paid', async () => {
    await server.actOnApplication(application.id);
    await expect(startPayment(application)).rejects.toMatchObject({
      code: 'action-not-allowed',
    });
  });

  test('is refused for a gateway that the tenant does not offer', async () => {
    await expect(
      startPayment(application, { gatewayId: 'other' }),
    ).rejects.toMatchObject({ code: 'invalid-request' });
  });

  test("is refused for somebody else's application", async () => {
    await expect(
      startPayment({ ...application, submittedByUid: 'citizen2' }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('leaves no open attempt when the gateway is down', async () => {
    await server.setOutage('payments', true);
    await expect(startPayment(application)).rejects.toMatchObject({
      code: 'provider-unavailable',
    });
    expect((await readApplication(application)).paymentStatus).toBeNull();
  });
});

describe('a capture', () => {
  test('moves the application on and issues a receipt', async () => {
    const payment = await startPayment(application);
    await server.answerPayment(payment.id, 'pay', WITH_CALLBACK);
    await server.runJobs();
    expect(await readApplication(application)).toMatchObject({
      status: 'in_process',
      paymentId: payment.id,
      documentIds: { receipt: expect.any(String) },
    });
  });

  test('makes one transition and one alert when the redirect and the callback arrive together', async () => {
    const payment = await startPayment(application);
    await server.answerPayment(payment.id, 'pay');
    await Promise.all([
      checkPayment(payment),
      server.answerPayment(payment.id, 'pay', WITH_CALLBACK),
    ]);
    const history = await server.listDocuments(
      createHistoryQuery(application.id, 'actions'),
    );
    expect(history.map(action => action.type)).toEqual(['submit', 'pay']);
    expect(await listAlertJobs('paid')).toHaveLength(1);
  });

  test('counts when it arrives after a failure', async () => {
    const payment = await startFailedPayment();
    await server.answerPayment(payment.id, 'pay', WITH_CALLBACK);
    expect((await readApplication(application)).status).toBe('in_process');
  });

  test('is refunded when the fee is already paid', async () => {
    const latePayment = await startFailedPayment();
    await server.actOnApplication(application.id);
    await server.answerPayment(latePayment.id, 'pay', WITH_CALLBACK);
    await server.runJobs();
    expect((await readPayment(latePayment)).status).toBe('refunded');
    expect((await readGatewayOrder(latePayment)).isRefunded).toBe(true);
  });

  test('is refunded when the application has been withdrawn', async () => {
    const payment = await startPayment(application);
    await withdrawApplication(application);
    await server.answerPayment(payment.id, 'pay', WITH_CALLBACK);
    await server.runJobs();
    expect((await readPayment(payment)).status).toBe('refunded');
    expect((await readApplication(application)).status).toBe('withdrawn');
  });
});

describe('a failure', () => {
  test('shows on the application and keeps its revision', async () => {
    await startFailedPayment();
    expect(await readApplication(application)).toMatchObject({
      status: 'awaiting_payment',
      paymentStatus: 'failed',
      revision: application.revision,
    });
  });

  test('alerts the applicant', async () => {
    await startFailedPayment();
    expect(await listAlertJobs('paymentFailed')).toHaveLength(1);
  });

  test('allows a retry at once when the gateway confirms a cancellation', async () => {
    await startFailedPayment('cancel');
    expect((await startPayment(application)).status).toBe('initiated');
  });
});

describe('cancelling', () => {
  test('frees the application from a challan that is still pending', async () => {
    await cancelPayment(
      await startPayment(application, { gatewayId: 'treasury' }),
    );
    expect((await startPayment(application)).status).toBe('initiated');
  });

  test('settles a payment that the gateway has already captured', async () => {
    const payment = await startPayment(application);
    await server.answerPayment(payment.id, 'pay');
    expect((await cancelPayment(payment)).status).toBe('success');
  });

  test("drops a bank's pending payment only after 24 hours", async () => {
    const payment = await startPayment(application);
    await server.answerPayment(payment.id, 'stayPending');
    expect((await cancelPayment(payment)).status).toBe('pending');
    server.advanceTime(DAY_MS);
    expect((await cancelPayment(payment)).status).toBe('failed');
  });
});

describe('reconciliation', () => {
  test('settles a capture that had no callback', async () => {
    const payment = await startPayment(application);
    await server.answerPayment(payment.id, 'pay');
    await reconcileAfter(2 * MINUTE_MS);
    expect((await readApplication(application)).status).toBe('in_process');
  });

  test('settles a challan that is paid after days', async () => {
    const payment = await startPayment(application, { gatewayId: 'treasury' });
    await reconcileAfter(9 * DAY_MS);
    await server.answerPayment(payment.id, 'pay');
    await reconcileAfter(DAY_MS);
    expect((await readApplication(application)).status).toBe('in_process');
  });

  test('asks again after an outage', async () => {
    const payment = await startPayment(application);
    await server.answerPayment(payment.id, 'pay');
    await server.setOutage('payments', true);
    await reconcileAfter(2 * MINUTE_MS);
    await server.setOutage('payments', false);
    await reconcileAfter(2 * MINUTE_MS);
    expect((await readPayment(payment)).status).toBe('success');
  });

  test('stops asking about a payment that failed over a week ago', async () => {
    const payment = await startFailedPayment();
    await reconcileAfter(8 * DAY_MS);
    expect((await readPayment(payment)).nextCheckAt).toBeNull();
  });
});

test("refuses to check somebody else's payment", async () => {
  const { id } = await startPayment(application);
  await expect(
    server.call('citizen2', checkPaymentContract, { paymentId: id }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
