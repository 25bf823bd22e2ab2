import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { ArziError } from '@arzi/domain';
import type { Response } from 'express';
import { definePublicRoute } from '../core/route';
import { POLICY_FILE_NAME, STUDIO_DIRECTORY } from './siteFiles';

const ASSETS_DIRECTORY = path.join(STUDIO_DIRECTORY, 'assets');

async function sendIndexPage(response: Response): Promise<void> {
  const [html, policy] = await Promise.all(
    ['index.html', POLICY_FILE_NAME].map(fileName =>
      readFile(path.join(STUDIO_DIRECTORY, fileName), 'utf8'),
    ),
  );
  response
    .set({
      'Content-Security-Policy': policy,
      'Referrer-Policy': 'strict-origin',
      'Cache-Control': 'no-cache',
    })
    .type('html')
    .send(html);
}

async function sendAsset(response: Response, fileName: string): Promise<void> {
  if (!(await readdir(ASSETS_DIRECTORY)).includes(fileName)) {
    throw new ArziError('not-found', 'fileName is not an asset of Studio');
  }
  // An asset's name contains the hash of its content.
  response
    .set('Cache-Control', 'public, max-age=31536000, immutable')
    .type(path.extname(fileName))
    .send(await readFile(path.join(ASSETS_DIRECTORY, fileName)));
}

/** Every URL is relative, because the `web` function may be served under a path prefix. */
export const studioRoute = definePublicRoute(
  { method: 'get', path: '/studio{/assets/:fileName}', requestsPerMinute: 600 },
  async (_context, request, response) => {
    const { fileName } = request.params;
    if (typeof fileName === 'string') {
      await sendAsset(response, fileName);
    } else if (request.path.endsWith('/')) {
      await sendIndexPage(response);
    } else {
      response.redirect('studio/');
    }
  },
);
