/** The path and content of every document under `parent`, as one string. */
export async function dumpFirestore(parent) {
  const collections = await parent.listCollections();
  const references = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  const dumps = await Promise.all(
    references
      .flat()
      .map(async reference =>
        [
          reference.path,
          JSON.stringify((await reference.get()).data()),
          await dumpFirestore(reference),
        ].join('\n'),
      ),
  );
  return dumps.join('\n');
}
