import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
afterAll(() => server.stop());

async function listSnapshots(parent) {
  const collections = await parent.listCollections();
  const pages = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const snapshots = pages.flatMap(page => page.docs);
  const descendants = await Promise.all(
    snapshots.map(({ ref }) => listSnapshots(ref)),
  );
  return [...snapshots, ...descendants.flat()];
}

test("every record of a paid application's life carries a format version", async () => {
  await server.seedCatalogue();
  await server.topUpWallet('mh-operator', 10_000);
  await server.createApplication({ serviceId: 'mh-income', until: 'decided' });
  await server.runJobs();

  const unversionedPaths = (await listSnapshots(server.firestore))
    .filter(snapshot => snapshot.get('formatVersion') === undefined)
    .map(snapshot => snapshot.ref.path)
    // A chunk's format is its manifest's, and the fakes' collections start with "dev".
    .filter(path => !/^(chunks|dev)/.test(path));
  expect(unversionedPaths).toEqual([]);
});
