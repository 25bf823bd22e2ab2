import type { QuerySpec } from '../common/query';
import type { FileRef } from '../model/files';

type ContentType = FileRef['contentType'];

const MAGIC_BYTES: [ContentType, number[]][] = [
  ['application/pdf', [0x25, 0x50, 0x44, 0x46, 0x2d]],
  ['image/jpeg', [0xff, 0xd8, 0xff]],
];

/** Returns null unless `bytes` start like a PDF or a JPEG. */
export function detectContentType(bytes: Uint8Array): ContentType | null {
  const match = MAGIC_BYTES.find(([, prefix]) =>
    prefix.every((byte, index) => bytes[index] === byte),
  );
  return match?.[0] ?? null;
}

/** The name under which the phone stores an attached file. */
export function getLocalFileName(
  file: Pick<FileRef, 'id' | 'contentType'>,
): string {
  return `${file.id}.${file.contentType === 'image/jpeg' ? 'jpg' : 'pdf'}`;
}

export function createDueUploadsQuery(now: Date): QuerySpec {
  return {
    collection: 'fileUploads',
    filters: [['reviewAt', '<=', now.toISOString()]],
    orderBy: [['reviewAt', 'asc']],
  };
}

export function createDraftsWithFileQuery(
  uid: string,
  fileId: string,
): QuerySpec {
  return {
    collection: `users/${uid}/drafts`,
    filters: [['fileIds', 'array-contains', fileId]],
  };
}
