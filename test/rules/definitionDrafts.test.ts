import {
  createDefinitionDraftsQuery,
  createServiceVersionsQuery,
} from '@arzi/domain/src/studio';
import { createRulesEnvironment } from '../support/createRulesEnvironment';
import { expectIndexed } from '../support/indexes';

const PATH = 'definitionDrafts/sample';
const DRAFT = { ownerUid: 'designer', departmentId: 'mh-revenue', revision: 0 };
let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
beforeEach(() => rules.store({ [PATH]: DRAFT }));
afterAll(() => rules.stop());

it("lets only the department's designers read a draft", async () => {
  expect(
    await rules.listAllowedActors(firestore => firestore.doc(PATH).get()),
  ).toEqual(['designer', 'peerDesigner']);
});

it("lets only the department's designers list its drafts", async () => {
  const { collection, filters } = createDefinitionDraftsQuery(['mh-revenue']);

  expect(
    await rules.listAllowedActors(firestore =>
      firestore
        .collection(collection)
        .where(...filters[0])
        .get(),
    ),
  ).toEqual(['designer', 'peerDesigner']);
});

it("lets only the department's designers create a draft of their own", async () => {
  expect(
    await rules.listAllowedActors((firestore, uid) =>
      firestore.doc(`definitionDrafts/${uid}`).set({ ...DRAFT, ownerUid: uid }),
    ),
  ).toEqual(['designer', 'peerDesigner']);
});

it('lets only the owner change a draft', async () => {
  expect(
    await rules.listAllowedActors(firestore =>
      firestore.doc(PATH).update({ revision: 1 }),
    ),
  ).toEqual(['designer']);
});

it('lets only the owner delete a draft', async () => {
  const deleteDraft = async firestore => {
    await rules.store({ [PATH]: DRAFT });
    await firestore.doc(PATH).delete();
  };

  expect(await rules.listAllowedActors(deleteDraft)).toEqual(['designer']);
});

it.each([
  { ownerUid: 'peerDesigner' },
  { departmentId: 'mh-health' },
  { departmentId: 'tn-revenue' },
])('lets nobody move a draft to %j', async changes => {
  expect(
    await rules.listAllowedActors(firestore =>
      firestore.doc(PATH).update(changes),
    ),
  ).toEqual([]);
});

it("has indexes for Studio's queries", () => {
  expectIndexed(createDefinitionDraftsQuery(['mh-revenue']));
  expectIndexed(createServiceVersionsQuery('mh-birth'));
});
