import { createRulesEnvironment } from '../support/createRulesEnvironment';

const APPLICATION_READERS = ['owner', 'official', 'operator', 'admin'];
const DOCUMENTS = {
  'payments/fee': { applicationId: 'sample', walletUid: null },
  'payments/topUp': { applicationId: null, walletUid: 'operator' },
  'wallets/operator': { tenantId: 'mh', balancePaise: 0 },
  'wallets/operator/ledger/1': { tenantId: 'mh', amountPaise: 0 },
  'handovers/output': { applicationId: 'sample', staffUid: 'otherOperator' },
};
let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.store(DOCUMENTS);
});
afterAll(() => environment.stop());

test.each([
  ['payments/fee', APPLICATION_READERS],
  ['payments/topUp', ['operator']],
  ['wallets/operator', ['operator', 'tenantAdmin']],
  ['wallets/operator/ledger/1', ['operator', 'tenantAdmin']],
  [
    'handovers/output',
    ['owner', 'official', 'operator', 'otherOperator', 'admin'],
  ],
])('%s is read by %j', async (path, expectedActors) => {
  expect(
    await environment.listAllowedActors(firestore => firestore.doc(path).get()),
  ).toEqual(expectedActors);
});

test.each([
  ['a payment', 'payments/fee', { status: 'success' }],
  ['a new payment', 'payments/new', { applicationId: 'sample' }],
  ['a fee', 'applications/sample', { feePaise: 0 }],
  ['a paid status', 'applications/sample', { paymentStatus: 'success' }],
  ['a balance', 'wallets/operator', { balancePaise: 100 }],
  ['a new wallet', 'wallets/otherOperator', { balancePaise: 100 }],
  ['a ledger entry', 'wallets/operator/ledger/2', { amountPaise: 100 }],
  ['a handover', 'handovers/new', { staffUid: 'operator' }],
  ['the operator role', 'staff/owner', { roles: ['operator'] }],
  [
    'the operator role in a profile',
    'users/owner',
    { formatVersion: 1, uid: 'owner', roles: ['operator'] },
  ],
])('nobody writes %s', async (_name, path, data) => {
  expect(
    await environment.listAllowedActors(firestore =>
      firestore.doc(path).set(data, { merge: true }),
    ),
  ).toEqual([]);
});

test.each(Object.keys(DOCUMENTS))('nobody deletes %s', async path => {
  expect(
    await environment.listAllowedActors(firestore =>
      firestore.doc(path).delete(),
    ),
  ).toEqual([]);
});
