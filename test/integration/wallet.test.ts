import { randomUUID } from 'node:crypto';
import { MAX_TOP_UP_PAISE, startTopUpContract } from '@arzi/domain';
import { getLogin } from '../../dev/seed/logins';
import { createTestServer } from '../support/createTestServer';
import {
  createPaymentHelpers,
  setUpPaymentServer,
} from '../support/paymentHelpers';

const FEE_PAISE = 6900;
const server = createTestServer();
const helpers = createPaymentHelpers(server);
const { payFromWallet, readApplication, withdrawApplication } = helpers;
let operatorCount = 0;
let uid;

beforeAll(() => setUpPaymentServer(server));
beforeEach(async () => {
  uid = `operator${++operatorCount}`;
  await server.createLogin({
    ...getLogin('mh-operator'),
    uid,
    email: `${uid}@example.test`,
    mobile: `+91${9100000000 + operatorCount}`,
  });
});
afterAll(() => server.stop());

const createWalkIn = () =>
  helpers.createUnpaidApplication({ uid, isWalkIn: true });
const listEntries = () =>
  server.listDocuments({ collection: `wallets/${uid}/ledger` });

async function readBalance() {
  return (await server.readDocument(`wallets/${uid}`))?.balancePaise ?? 0;
}

async function startTopUp(request = {}, callerUid = uid) {
  const { payment } = await server.call(callerUid, startTopUpContract, {
    idempotencyKey: randomUUID(),
    amountPaise: 50_000,
    gatewayId: 'cards',
    ...request,
  });
  return payment;
}

describe('a top-up', () => {
  test('credits nothing until the gateway captures it', async () => {
    await helpers.checkPayment(await startTopUp());
    expect(await readBalance()).toBe(0);
  });

  test('credits once when its callback and a poll arrive together', async () => {
    const payment = await startTopUp();
    await server.answerPayment(payment.id, 'pay');
    await Promise.all([
      helpers.checkPayment(payment),
      server.answerPayment(payment.id, 'pay', { sendsCallback: true }),
    ]);
    expect(await readBalance()).toBe(50_000);
  });

  test('is refused above the limit', async () => {
    await expect(
      startTopUp({ amountPaise: MAX_TOP_UP_PAISE + 1 }),
    ).rejects.toMatchObject({ code: 'invalid-request' });
  });

  test('is refused to an account that is not an operator', async () => {
    await expect(startTopUp({}, 'citizen')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('a debit', () => {
  test('pays the fee at once', async () => {
    await server.topUpWallet(uid, 10_000);
    const application = await createWalkIn();
    await payFromWallet(application);
    expect((await readApplication(application)).status).toBe('in_process');
    expect(await readBalance()).toBe(10_000 - FEE_PAISE);
  });

  test('happens once for a request that is sent twice', async () => {
    await server.topUpWallet(uid, 20_000);
    const application = await createWalkIn();
    const request = { idempotencyKey: randomUUID() };
    await Promise.all([
      payFromWallet(application, request),
      payFromWallet(application, request),
    ]);
    expect(await readBalance()).toBe(20_000 - FEE_PAISE);
  });

  test('above the balance leaves the application awaiting payment', async () => {
    const application = await createWalkIn();
    await expect(payFromWallet(application)).rejects.toMatchObject({
      code: 'insufficient-balance',
    });
    expect(await readApplication(application)).toEqual(application);
  });

  test("is refused for the operator's own online application", async () => {
    await server.topUpWallet(uid, 10_000);
    await expect(
      payFromWallet(await helpers.createUnpaidApplication({ uid })),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('twenty at once never overdraw the wallet, and the ledger sums to the balance', async () => {
    await server.topUpWallet(uid, 12 * FEE_PAISE + 500);
    const applications = await Promise.all(
      Array.from({ length: 20 }, createWalkIn),
    );
    const outcomes = await Promise.all(
      applications.map(application =>
        payFromWallet(application).then(
          payment => payment.status,
          error => error.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(8).fill('insufficient-balance'),
      ...Array(12).fill('success'),
    ]);
    expect(await readBalance()).toBe(500);
    expect(
      (await listEntries()).reduce((sum, entry) => sum + entry.amountPaise, 0),
    ).toBe(500);
  });
});

describe('a withdrawal', () => {
  let application;

  beforeEach(async () => {
    await server.topUpWallet(uid, 10_000);
    application = await createWalkIn();
    await payFromWallet(application);
  });

  test('before the first step is complete reverses the debit with a new entry', async () => {
    await withdrawApplication(application);
    await server.runJobs();
    expect(
      (await listEntries()).map(entry => [entry.kind, entry.balancePaise]),
    ).toEqual([
      ['topUp', 10_000],
      ['debit', 10_000 - FEE_PAISE],
      ['reversal', 10_000],
    ]);
  });

  test('after the first step keeps the debit', async () => {
    await server.actOnApplication(application.id);
    await withdrawApplication(application);
    await server.runJobs();
    expect(await readBalance()).toBe(10_000 - FEE_PAISE);
  });
});
