import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const SCREENS_PER_SHEET = 6;
const SHEET_STYLE = `
  body { display: inline-flex; gap: 16px; margin: 0; padding: 16px; background: #cbd5e1; }
  figure { margin: 0; font: 600 14px/28px sans-serif; text-align: center; }
  img { display: block; zoom: 0.5; border-radius: 40px; }`;

async function renderFigure(filePath: string) {
  const data = await readFile(filePath, 'base64');
  return `<figure><img src="data:image/png;base64,${data}"><figcaption>${path.basename(filePath, '.png')}</figcaption></figure>`;
}

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  filePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: 2500, height: 920 },
  });
  const sheetPaths: string[] = [];
  for (let start = 0; start < filePaths.length; start += SCREENS_PER_SHEET) {
    const figures = await Promise.all(
      filePaths.slice(start, start + SCREENS_PER_SHEET).map(renderFigure),
    );
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(
      `<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`,
    );
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
