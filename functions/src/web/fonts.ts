import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ArziError } from '@arzi/domain';
import { definePublicRoute } from '../core/route';

/**
 * A browser downloads a script's font only when the page uses its characters. The Indian
 * scripts are served whole, because the published subset lacks conjuncts such as ष्ट्र.
 */
const SCRIPTS = [
  { name: 'Latin', format: 'woff2', range: 'U+0000-00FF, U+2010-206F, U+2212' },
  {
    name: 'Devanagari',
    format: 'ttf',
    range: 'U+0900-097F, U+200C-200D, U+20B9',
  },
  { name: 'Tamil', format: 'ttf', range: 'U+0B82-0BFA, U+200C-200D' },
];
const WEIGHTS = { Regular: 400, SemiBold: 600 };

const FONTS = SCRIPTS.flatMap(({ name, format, range }) =>
  Object.entries(WEIGHTS).map(([style, weight]) => ({
    fileName: `NotoSans${name}-${style}.${format}`,
    format,
    weight,
    range,
  })),
);

/** The URLs are relative to `pagePath`, because `baseUrl` may add any prefix. */
export function createFontRules(pagePath: string): string {
  const rootPath = '../'.repeat(pagePath.split('/').length - 2);
  return FONTS.map(
    ({ fileName, weight, range }) =>
      `@font-face { font-family: 'Noto Sans'; font-weight: ${weight}; font-display: swap;
        unicode-range: ${range}; src: url(${rootPath}_fonts/${fileName}); }`,
  ).join('\n');
}

export const fontRoute = definePublicRoute(
  { method: 'get', path: '/_fonts/:fileName', requestsPerMinute: 600 },
  async (context, request, response) => {
    const font = FONTS.find(
      ({ fileName }) => fileName === request.params.fileName,
    );
    if (!font) {
      throw new ArziError('not-found', 'fileName is not a shipped font');
    }
    const { assetsDirectory } = context.providers.documentEngine;
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .type(`font/${font.format}`)
      .send(await readFile(path.join(assetsDirectory, 'fonts', font.fileName)));
  },
);
