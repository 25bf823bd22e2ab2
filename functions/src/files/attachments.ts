import { ArziError, type Application, type FileRef } from '@arzi/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallerContext, Context } from '../core/context';
import type { Writer } from '../jobs/jobType';
import { canReadFile } from './canReadFile';
import { readManifest } from './fileStore';

interface AttachmentOptions {
  /** False for a walk-in, so that one person's file cannot reach another's application. */
  allowsReuse: boolean;
}

function isSameFile(
  first: FileRef,
  second: Omit<FileRef, 'contentType'> & { contentType: string },
): boolean {
  return (
    first.id === second.id &&
    first.sha256 === second.sha256 &&
    first.contentType === second.contentType &&
    first.size === second.size
  );
}

export function listNewFiles(
  fileRefs: FileRef[],
  earlierFileRefs: FileRef[],
): FileRef[] {
  return fileRefs.filter(
    fileRef => !earlierFileRefs.some(earlier => isSameFile(fileRef, earlier)),
  );
}

async function canAttachFile(
  context: CallerContext,
  fileRef: FileRef,
  { allowsReuse }: AttachmentOptions,
): Promise<boolean> {
  const manifest = await readManifest(context, fileRef.id);
  return (
    manifest !== null &&
    isSameFile(fileRef, manifest) &&
    (allowsReuse || manifest.applicationIds.length === 0) &&
    canReadFile(context, manifest)
  );
}

/** Throws unless the caller can read each file, and it has the content that its reference states. */
export async function requireAttachableFiles(
  context: CallerContext,
  fileRefs: FileRef[],
  options: AttachmentOptions,
): Promise<void> {
  const results = await Promise.all(
    fileRefs.map(fileRef => canAttachFile(context, fileRef, options)),
  );
  const fileIds = fileRefs
    .filter((_fileRef, index) => !results[index])
    .map(fileRef => fileRef.id);
  if (fileIds.length > 0) {
    throw new ArziError(
      'file-missing',
      `Files ${fileIds.join(', ')} are not available to the caller with the stated content`,
      { fileIds },
    );
  }
}

/**
 * Marks files as referenced by `application`, and as internal unless they are its annexures.
 * The commit fails if clean-up has just removed one.
 */
export function linkFiles(
  { firestore }: Context,
  writer: Writer,
  fileRefs: FileRef[],
  application: Application,
): void {
  const addedId = FieldValue.arrayUnion(application.id);
  for (const fileId of new Set(fileRefs.map(fileRef => fileRef.id))) {
    const isAnnexure = application.annexures.some(({ id }) => id === fileId);
    writer.update(
      firestore.doc(`files/${fileId}`),
      isAnnexure
        ? { applicationIds: addedId }
        : { applicationIds: addedId, internalApplicationIds: addedId },
    );
  }
}
