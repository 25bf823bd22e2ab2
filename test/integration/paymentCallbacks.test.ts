import { sendSandboxCallback } from '../../dev/functions/fakePayments';
import { createPaymentGateways } from '../../functions/src/providers/paymentGateways';
import { createTestServer } from '../support/createTestServer';
import {
  createPaymentHelpers,
  setUpPaymentServer,
} from '../support/paymentHelpers';

const server = createTestServer();
const helpers = createPaymentHelpers(server);
let application;
let payment;
let paidOrder;

beforeAll(() => setUpPaymentServer(server));
beforeEach(async () => {
  application = await helpers.createUnpaidApplication();
  payment = await helpers.startPayment(application);
  paidOrder = {
    ...(await helpers.readGatewayOrder(payment)),
    status: 'success',
  };
});
afterAll(() => server.stop());

function readRecords() {
  return Promise.all([
    helpers.readApplication(application),
    helpers.readPayment(payment),
  ]);
}

test('a signed callback settles the payment', async () => {
  expect(await sendSandboxCallback(paidOrder)).toBe(204);
  expect((await helpers.readPayment(payment)).status).toBe('success');
});

test.each([
  ['a wrong signature', { signingKey: 'wrong-key' }, 401],
  ['a wrong amount', { amountPaise: 100 }, 400],
  ['a wrong reference', { gatewayRef: 'TXN0' }, 400],
  ['an unknown payment', { paymentId: 'unknown' }, 404],
])('a callback with %s changes nothing', async (_name, changes, status) => {
  const recordsBefore = await readRecords();
  expect(await sendSandboxCallback({ ...paidOrder, ...changes })).toBe(status);
  expect(await readRecords()).toEqual(recordsBefore);
});

test("a gateway cannot settle another gateway's payment", async () => {
  const { signingKey, callbackUrl } = await helpers.readGatewayOrder(
    await helpers.startPayment(await helpers.createUnpaidApplication(), {
      gatewayId: 'net-banking',
    }),
  );
  expect(
    await sendSandboxCallback({ ...paidOrder, signingKey, callbackUrl }),
  ).toBe(403);
});

test('an unsigned callback is refused', async () => {
  const response = await fetch(paidOrder.callbackUrl, { method: 'POST' });
  expect(response.status).toBe(401);
});

test('a gateway without a connector reports that it is unavailable', async () => {
  const gateway = createPaymentGateways({}).getGateway('mh', 'cards');
  await expect(gateway.getStatus(paidOrder)).rejects.toMatchObject({
    code: 'provider-unavailable',
  });
});
