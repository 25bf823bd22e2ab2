import {
  createDraftsWithFileQuery,
  createDueUploadsQuery,
  fileManifestSchema,
} from '@arzi/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../core/context';
import { isWriteConflict } from '../core/firestoreErrors';
import { countRecords, iterateDocuments, parseSnapshot } from '../core/records';
import {
  getNextReviewTime,
  listChunkReferences,
  uploadSchema,
} from './fileStore';

const CONCURRENCY = 8;

async function isInDraft(context: Context, uid: string | null, fileId: string) {
  return (
    uid !== null &&
    (await countRecords(context, createDraftsWithFileQuery(uid, fileId))) > 0
  );
}

/** The preconditions make the deletion fail if a submit or a new upload came in between. */
async function reviewUpload(context: Context, record: QueryDocumentSnapshot) {
  const upload = uploadSchema.parse(record.data());
  const snapshot = await context.firestore.doc(`files/${upload.id}`).get();
  const manifest = parseSnapshot(snapshot, fileManifestSchema);
  const batch = context.firestore.batch();

  if (manifest?.sha256 === upload.sha256) {
    if (manifest.applicationIds.length > 0) {
      await record.ref.delete();
      return;
    }
    if (await isInDraft(context, manifest.ownerUid, manifest.id)) {
      await record.ref.update({ reviewAt: getNextReviewTime(context) });
      return;
    }
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  }
  listChunkReferences(context, upload).forEach(chunk => batch.delete(chunk));
  batch.delete(record.ref, { lastUpdateTime: record.updateTime });
  await batch.commit();
}

/** Deletes abandoned files, old exports, and the chunks of uploads that never finished. */
export async function cleanUpFiles(context: Context): Promise<void> {
  await pMap(
    iterateDocuments(context, createDueUploadsQuery(context.now)),
    record =>
      reviewUpload(context, record).catch(error => {
        if (!isWriteConflict(error)) {
          throw error;
        }
      }),
    { concurrency: CONCURRENCY, stopOnError: false },
  );
}
