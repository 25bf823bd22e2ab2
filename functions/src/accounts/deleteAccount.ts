import {
  ArziError,
  createOwnedFilesQuery,
  deleteAccountContract,
  fileManifestSchema,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { Context } from '../core/context';
import { iterateDocuments } from '../core/records';
import { listChunkReferences } from '../files/fileStore';
import { hasAuthCode } from './hasAuthCode';

async function deleteUnreferencedFiles(context: Context, uid: string) {
  for await (const snapshot of iterateDocuments(
    context,
    createOwnedFilesQuery(uid),
  )) {
    const manifest = fileManifestSchema.parse(snapshot.data());
    if (manifest.applicationIds.length === 0) {
      const batch = context.firestore.batch();
      // The precondition fails if a submit has just referenced the file.
      batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
      listChunkReferences(context, manifest).forEach(chunk =>
        batch.delete(chunk),
      );
      await batch.commit();
    }
  }
}

/** The Auth user goes last, so the owner can repeat a deletion that failed halfway. */
export const deleteAccount = defineCallable(
  deleteAccountContract,
  async context => {
    const { firestore, auth, caller } = context;
    if ((await firestore.doc(`staff/${caller.uid}`).get()).exists) {
      throw new ArziError(
        'action-not-allowed',
        `Account ${caller.uid} holds staff grants, which an administrator must revoke first`,
      );
    }
    await deleteUnreferencedFiles(context, caller.uid);
    await firestore.recursiveDelete(firestore.doc(`users/${caller.uid}`));
    await auth.deleteUser(caller.uid).catch(error => {
      // A lost response makes the app ask again.
      if (!hasAuthCode(error, 'user-not-found')) {
        throw error;
      }
    });
    return {};
  },
);
