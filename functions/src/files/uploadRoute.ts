import {
  ArziError,
  detectContentType,
  fileRefSchema,
  MAX_ANNEXURE_BYTES,
  type FileManifest,
} from '@arzi/domain';
import { parseRequest } from '../core/callable';
import type { CallerContext } from '../core/context';
import { addUsage } from '../core/rateLimit';
import { defineRoute } from '../core/route';
import { readStaff } from '../core/staff';
import { hashBytes, readManifest, saveFile } from './fileStore';

const MEGABYTE = 1024 * 1024;
const DAY_MS = 24 * 60 * 60_000;
export const DAILY_QUOTA_BYTES = 100 * MEGABYTE;
/** An operator uploads for every walk-in of the day. */
const STAFF_DAILY_QUOTA_BYTES = 2000 * MEGABYTE;
/** Charged for any smaller file, so that the quota also bounds the file count. */
const MIN_CHARGE_BYTES = MEGABYTE / 2;

const uploadRequestSchema = fileRefSchema.pick({
  id: true,
  name: true,
  sha256: true,
});

async function consumeQuota(context: CallerContext, size: number) {
  const counter = { key: `uploads ${context.caller.uid}`, windowMs: DAY_MS };
  const [{ usage }, staff] = await Promise.all([
    addUsage(context, counter, Math.max(size, MIN_CHARGE_BYTES)),
    readStaff(context),
  ]);
  const quotaBytes = staff ? STAFF_DAILY_QUOTA_BYTES : DAILY_QUOTA_BYTES;
  if (usage > quotaBytes) {
    throw new ArziError(
      'quota-exceeded',
      `Account ${context.caller.uid} exceeds its quota of ${quotaBytes} bytes a day`,
    );
  }
}

function checkContent(bytes: Uint8Array, expectedSha256: string) {
  if (bytes.length > MAX_ANNEXURE_BYTES) {
    throw new ArziError(
      'file-too-large',
      `File size ${bytes.length} exceeds ${MAX_ANNEXURE_BYTES} bytes`,
    );
  }
  const contentType = detectContentType(bytes);
  if (contentType === null) {
    throw new ArziError(
      'file-type-unsupported',
      'The content is neither a PDF nor a JPEG',
    );
  }
  if (hashBytes(bytes) !== expectedSha256) {
    throw new ArziError(
      'invalid-request',
      `The content does not have sha256 ${expectedSha256}`,
    );
  }
  return contentType;
}

export async function uploadFile(
  context: CallerContext,
  request: unknown,
  bytes: Uint8Array,
): Promise<FileManifest> {
  const { id, name, sha256 } = parseRequest(uploadRequestSchema, request);
  const contentType = checkContent(bytes, sha256);
  const ownerUid = context.caller.uid;

  let manifest = await readManifest(context, id);
  if (manifest === null) {
    await consumeQuota(context, bytes.length);
    manifest = await saveFile(
      context,
      {
        id,
        name,
        contentType,
        ownerUid,
        purpose: 'annexure',
        applicationIds: [],
      },
      bytes,
    );
  }
  if (manifest.ownerUid !== ownerUid || manifest.sha256 !== sha256) {
    throw new ArziError(
      'already-exists',
      `File ${id} exists with another owner or content`,
    );
  }
  return manifest;
}

export const uploadRoute = defineRoute(
  { method: 'put', path: '/files/:id' },
  async (context, request, response) => {
    await uploadFile(
      context,
      { ...request.query, id: request.params.id },
      request.rawBody ?? new Uint8Array(),
    );
    response.status(204).end();
  },
);
