import { createRulesEnvironment } from '../support/createRulesEnvironment';

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.store({
    'signatures/signature1': { uid: 'owner', status: 'started' },
    'identityAttempts/owner': { attempts: [] },
  });
});
afterAll(() => rules.stop());

test.each([
  [
    'mark a signature signed',
    firestore =>
      firestore.doc('signatures/signature1').update({ status: 'signed' }),
  ],
  [
    'create a match',
    (firestore, uid) => firestore.doc('identityChecks/check1').set({ uid }),
  ],
  [
    'reset the attempts',
    firestore => firestore.doc('identityAttempts/owner').delete(),
  ],
])('no client can %s', async (_title, operation) => {
  expect(await rules.listAllowedActors(operation)).toEqual([]);
});
