import {
  ArziError,
  fileManifestSchema,
  identityCheckSchema,
  isProofOfSubject,
  signatureSchema,
  type Application,
  type FileRef,
  type Person,
  type Signature,
} from '@arzi/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallerContext, Context } from '../core/context';
import { readRecord } from '../core/records';
import type { Writer } from '../jobs/jobType';

/** Throws unless the caller uploaded each file with the content that its reference states. */
export async function requireOwnFiles(
  context: CallerContext,
  fileRefs: FileRef[],
  { allowsReuse }: { allowsReuse: boolean },
): Promise<void> {
  const manifests = await Promise.all(
    fileRefs.map(({ id }) =>
      readRecord(context, `files/${id}`, fileManifestSchema),
    ),
  );
  const missingFiles = fileRefs.filter((fileRef, index) => {
    const manifest = manifests[index];
    return (
      manifest?.ownerUid !== context.caller.uid ||
      manifest.sha256 !== fileRef.sha256 ||
      manifest.contentType !== fileRef.contentType ||
      manifest.size !== fileRef.size ||
      (!allowsReuse && manifest.applicationIds.length > 0)
    );
  });
  if (missingFiles.length > 0) {
    const fileIds = missingFiles.map(fileRef => fileRef.id);
    throw new ArziError(
      'file-missing',
      `Files ${fileIds.join(', ')} were not uploaded by the caller with the stated content`,
      { fileIds },
    );
  }
}

/** Marks files as referenced. The commit fails if clean-up has just removed one. */
export function linkFiles(
  { firestore }: Context,
  writer: Writer,
  fileRefs: FileRef[],
  applicationId: string,
): void {
  for (const fileId of new Set(fileRefs.map(fileRef => fileRef.id))) {
    writer.update(firestore.doc(`files/${fileId}`), {
      applicationIds: FieldValue.arrayUnion(applicationId),
    });
  }
}

export async function requireIdentityMatch(
  context: CallerContext,
  checkId: string | null,
  subject: Person,
): Promise<Application['identity']> {
  const check =
    checkId === null
      ? null
      : await readRecord(
          context,
          `identityChecks/${checkId}`,
          identityCheckSchema,
        );
  if (
    check?.uid !== context.caller.uid ||
    !isProofOfSubject(check.person, subject)
  ) {
    throw new ArziError(
      'identity-required',
      `identityCheckId ${checkId} is not the caller's match of the person whom the service checks`,
    );
  }
  return { checkId: check.id, lastDigits: check.lastDigits };
}

/** Returns the signature if the caller completed it. */
export async function readOwnSignature(
  context: CallerContext,
  signatureId: string | null | undefined,
): Promise<Signature | null> {
  const signature = signatureId
    ? await readRecord(context, `signatures/${signatureId}`, signatureSchema)
    : null;
  return signature?.uid === context.caller.uid && signature.status === 'signed'
    ? signature
    : null;
}

/** Returns the signature's id if it covers `contentHash`. */
export function requireSignedContent(
  signature: Signature | null,
  contentHash: string,
): string {
  if (!signature?.contentHashes.includes(contentHash)) {
    throw new ArziError(
      'signature-required',
      `signatureId does not name the caller's signature of contentHash ${contentHash}`,
    );
  }
  return signature.id;
}
