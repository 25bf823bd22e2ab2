import { createRulesEnvironment } from '../support/createRulesEnvironment';

const SERVER_ONLY_PATHS = [
  'files/sample',
  'chunks/sample',
  'fileUploads/sample',
];
let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.store({
    'documents/sample': { applicationId: 'sample', revocation: null },
    ...Object.fromEntries(
      SERVER_ONLY_PATHS.map(path => [path, { ownerUid: 'owner' }]),
    ),
  });
});
afterAll(() => environment.stop());

test("a document is read by its application's readers", async () => {
  expect(
    await environment.listAllowedActors(firestore =>
      firestore.doc('documents/sample').get(),
    ),
  ).toEqual(['owner', 'official', 'operator', 'admin']);
});

test('nobody lists all documents', async () => {
  expect(
    await environment.listAllowedActors(firestore =>
      firestore.collection('documents').get(),
    ),
  ).toEqual([]);
});

test.each(['documents/sample', ...SERVER_ONLY_PATHS])(
  'nobody writes %s',
  async path => {
    expect(
      await environment.listAllowedActors(firestore =>
        firestore.doc(path).update({ revocation: null }),
      ),
    ).toEqual([]);
  },
);

test.each(SERVER_ONLY_PATHS)('nobody reads %s', async path => {
  expect(
    await environment.listAllowedActors(firestore => firestore.doc(path).get()),
  ).toEqual([]);
});
