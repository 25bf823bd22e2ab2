import { createBeneficiariesQuery, createDraftsQuery } from '@arzi/domain';
import { createRulesEnvironment } from '../support/createRulesEnvironment';
import { expectIndexed } from '../support/indexes';

const DRAFT = { serviceId: 'mh-birth', version: 1, values: {}, fileIds: [] };
const DOCUMENTS = {
  'users/owner/drafts/sample': DRAFT,
  'users/owner/beneficiaries/sample': { name: 'Aarav', dob: '2022-02-01' },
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

test('the draft and beneficiary queries are indexed', () => {
  expectIndexed(createDraftsQuery('owner'));
  expectIndexed(createBeneficiariesQuery('owner'));
});
