import {
  createBeneficiariesQuery,
  createDraftsQuery,
  remoteDraftSchema,
} from '@arzi/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/createRulesEnvironment';
import { expectIndexed } from '../support/indexes';

const DRAFT = {
  formatVersion: 1,
  id: 'sample',
  serviceId: 'mh-birth',
  version: 1,
  revision: 1,
  values: {},
  fileIds: [],
};
const BENEFICIARY = {
  formatVersion: 1,
  id: 'sample',
  name: 'Aarav',
  dob: '2022-02-01',
};
const DOCUMENTS = {
  'users/owner/drafts/sample': DRAFT,
  'users/owner/beneficiaries/sample': BENEFICIARY,
};
let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
beforeEach(() => environment.store(DOCUMENTS));
afterAll(() => environment.stop());

describe.each(Object.keys(DOCUMENTS))('%s', path => {
  test.each([
    ['reads', document => document.get()],
    ['lists', document => document.parent.get()],
    ['writes', document => document.set(DOCUMENTS[path])],
    ['deletes', document => document.delete()],
  ])('only the owner %s it', async (_verb, operation) => {
    expect(
      await environment.listAllowedActors(firestore =>
        operation(firestore.doc(path)),
      ),
    ).toEqual(['owner']);
  });
});

test.each(['identityVerified', 'signed'])(
  'nobody sets %s on a draft',
  async key => {
    expect(
      await environment.listAllowedActors(firestore =>
        firestore
          .doc('users/owner/drafts/sample')
          .set({ ...DRAFT, [key]: true }),
      ),
    ).toEqual([]);
  },
);

const writeAsOwner = (collection, data) =>
  environment.clients.owner.doc(`users/owner/${collection}/sample`).set(data);

test("a draft may hold every field of the app's schema", async () => {
  const emptyFields = Object.fromEntries(
    Object.keys(remoteDraftSchema.shape).map(key => [key, null]),
  );

  await assertSucceeds(writeAsOwner('drafts', { ...emptyFields, ...DRAFT }));
});

test.each([
  ['another format version', { formatVersion: 2 }],
  ['another id', { id: 'other' }],
  ['values that are not a map', { values: 'text' }],
  ['more than 200 files', { fileIds: Array(201).fill('file') }],
])('a draft with %s is refused', async (_title, changes) => {
  await assertFails(writeAsOwner('drafts', { ...DRAFT, ...changes }));
});

test.each([
  { id: 'other' },
  { name: '' },
  { dob: '2022-13-01' },
  { identityVerified: true },
])('a beneficiary with %j is refused', async changes => {
  await assertFails(
    writeAsOwner('beneficiaries', { ...BENEFICIARY, ...changes }),
  );
});

test('the draft and beneficiary queries are indexed', () => {
  expectIndexed(createDraftsQuery('owner'));
  expectIndexed(createBeneficiariesQuery('owner'));
});
