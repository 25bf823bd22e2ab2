import { ArziError, idSchema } from '@arzi/domain';
import { parseRequest } from '../core/callable';
import type { CallerContext } from '../core/context';
import { defineRoute } from '../core/route';
import { canReadFile } from './canReadFile';
import { readFileBytes, readManifest } from './fileStore';

export async function downloadFile(context: CallerContext, fileId: string) {
  const manifest = await readManifest(context, fileId);
  if (manifest === null) {
    throw new ArziError('file-missing', `File ${fileId} does not exist`);
  }
  if (!(await canReadFile(context, manifest))) {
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
