// Records that a provider's answer would create, written directly for sample applications.
import { randomUUID } from 'node:crypto';
import {
  FORMAT_VERSION,
  fileRefSchema,
  type FileRef,
  type IdentityCheck,
  type Person,
  type Signature,
} from '@arzi/domain';
import type { CallerContext } from '../../functions/src/core/context';
import { saveFile } from '../../functions/src/files/fileStore';

let samplePdf: Promise<Uint8Array> | undefined;

async function createSamplePdf(): Promise<Uint8Array> {
  const { PDF } = await import('@libpdf/core');
  const pdf = PDF.create();
  const page = pdf.addPage({ size: 'a4' });
  page.drawText('Sample supporting document', { x: 60, y: 760, size: 24 });
  page.drawText('Development data. It proves nothing about any person.', {
    x: 60,
    y: 725,
    size: 13,
  });
  return pdf.save();
}

export async function storeSampleFile(
  context: CallerContext,
): Promise<FileRef> {
  samplePdf ??= createSamplePdf();
  const file = {
    id: randomUUID(),
    name: 'supporting-document.pdf',
    contentType: 'application/pdf',
  };
  return fileRefSchema.parse(
    await saveFile(
      context,
      {
        ...file,
        purpose: 'annexure',
        ownerUid: context.caller.uid,
        applicationIds: [],
      },
      await samplePdf,
    ),
  );
}

export async function storeSampleIdentityCheck(
  context: CallerContext,
  person: Person,
): Promise<string> {
  const check: IdentityCheck = {
    formatVersion: FORMAT_VERSION,
    id: randomUUID(),
    uid: context.caller.uid,
    person,
    lastDigits: '2346',
    numberHash: '0'.repeat(64),
    providerReference: 'sample',
    matchedAt: context.now.toISOString(),
  };
  await context.firestore.doc(`identityChecks/${check.id}`).set(check);
  return check.id;
}

export async function storeSampleSignature(
  context: CallerContext,
  contentHashes: string[],
): Promise<string> {
  const at = context.now.toISOString();
  const signature: Signature = {
    formatVersion: FORMAT_VERSION,
    id: randomUUID(),
    uid: context.caller.uid,
    signerName: String(
      (await context.firestore.doc(`users/${context.caller.uid}`).get()).get(
        'name',
      ),
    ),
    contentHashes,
    status: 'signed',
    providerReference: 'sample',
    createdAt: at,
    signedAt: at,
  };
  await context.firestore.doc(`signatures/${signature.id}`).set(signature);
  return signature.id;
}
