import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/createRulesEnvironment';

const profile = {
  formatVersion: 1,
  uid: 'owner',
  name: 'Asha',
  dob: '1988-03-14',
  gender: 'female',
};

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
beforeEach(() => rules.store({ 'users/owner': profile }));
afterAll(() => rules.stop());

const updateProfile = changes =>
  rules.clients.owner.doc('users/owner').update(changes);

test('only the owner reads a profile', async () => {
  expect(
    await rules.listAllowedActors(firestore =>
      firestore.doc('users/owner').get(),
    ),
  ).toEqual(['owner']);
});

test('only the owner writes a profile', async () => {
  expect(
    await rules.listAllowedActors(firestore =>
      firestore.doc('users/owner').update({ name: 'Usha', language: 'mr' }),
    ),
  ).toEqual(['owner']);
});

const SERVER_FIELDS = [
  { roles: ['operator'] },
  { departmentIds: ['mh-revenue'] },
  { mobile: '+919000000009' },
  { email: 'a@example.test' },
  { identityVerified: true },
  { identityCheckId: 'check1' },
  { pushToken: 'token' },
];

test.each(SERVER_FIELDS)('the owner cannot update %j', async changes => {
  await assertFails(updateProfile(changes));
});

test.each(SERVER_FIELDS)(
  'the owner cannot create a profile with %j',
  async fields => {
    await assertFails(
      rules.clients.stranger
        .doc('users/stranger')
        .set({ ...profile, uid: 'stranger', ...fields }),
    );
  },
);

test.each([
  { name: 'a'.repeat(121) },
  { dob: '14/03/1988' },
  { gender: 7 },
  { language: 'xx' },
])('a malformed value is refused (%#)', async changes => {
  await assertFails(updateProfile(changes));
});

describe('a verified profile', () => {
  beforeEach(() =>
    rules.store({ 'users/owner': { ...profile, identityVerified: true } }),
  );

  test('cannot change its name and stay verified', async () => {
    await assertFails(updateProfile({ name: 'Usha' }));
  });

  test('can change its name by clearing identityVerified', async () => {
    await assertSucceeds(
      updateProfile({ name: 'Usha', identityVerified: false }),
    );
  });

  test('can change its language and stay verified', async () => {
    await assertSucceeds(updateProfile({ language: 'ta' }));
  });
});
