import {
  applicationSchema,
  ArziError,
  canReadApplication,
  idSchema,
  type FileManifest,
} from '@arzi/domain';
import { parseRequest } from '../core/callable';
import type { CallerContext } from '../core/context';
import { readRecord } from '../core/records';
import { defineRoute } from '../core/route';
import { readStaff } from '../core/staff';
import { readFileBytes, readManifest } from './fileStore';

/** Once an application references a file, only its readers count, so an operator's access ends at handover. */
async function canDownload(context: CallerContext, manifest: FileManifest) {
  const { uid } = context.caller;
  if (manifest.applicationIds.length === 0) {
    return manifest.ownerUid === uid;
  }
  const [staff, ...applications] = await Promise.all([
    readStaff(context),
    ...manifest.applicationIds.map(id =>
      readRecord(context, `applications/${id}`, applicationSchema),
    ),
  ]);
  return applications.some(
    application => application && canReadApplication(uid, staff, application),
  );
}

export async function downloadFile(context: CallerContext, fileId: string) {
  const manifest = await readManifest(context, fileId);
  if (manifest === null) {
    throw new ArziError('file-missing', `File ${fileId} does not exist`);
  }
  if (!(await canDownload(context, manifest))) {
    throw new ArziError(
      'permission-denied',
      `Account ${context.caller.uid} may not read file ${fileId}`,
    );
  }
  return { manifest, bytes: await readFileBytes(context, manifest) };
}

export const downloadRoute = defineRoute(
  { method: 'get', path: '/files/:id' },
  async (context, request, response) => {
    const { manifest, bytes } = await downloadFile(
      context,
      parseRequest(idSchema, request.params.id),
    );
    response
      .attachment(manifest.name)
      .set({
        'Content-Type': manifest.contentType,
        'Content-Security-Policy': "default-src 'none'; sandbox",
        'Cache-Control': 'private, no-store',
      })
      .send(bytes);
  },
);
