import type { Server } from '../../functions/src/core/context';

export async function deleteCollection(
  { firestore }: Server,
  path: string,
): Promise<void> {
  await firestore.recursiveDelete(firestore.collection(path));
}
