import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs Poppler or ZBar commands in turn beside `document.pdf`, and returns the last one's output. */
function runTools(pdf, ...commands) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'arzi-pdf-'));
  try {
    writeFileSync(path.join(cwd, 'document.pdf'), pdf);
    const outputs = commands.map(command => {
      const [name, ...parameters] = command.split(' ');
      const result = spawnSync(name, parameters, { cwd, encoding: 'utf8' });
      if (result.error) {
        throw result.error;
      }
      return result.stdout;
    });
    return outputs.at(-1);
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** The text in drawing order, with each run of white space as one space. */
export function readPdfText(pdf) {
  return runTools(pdf, 'pdftotext -raw document.pdf -').replace(/\s+/g, ' ');
}

/** The right edge of the rightmost word, in points. */
export function measureTextRightEdge(pdf) {
  const boxes = runTools(pdf, 'pdftotext -bbox document.pdf -');
  return Math.max(
    ...[...boxes.matchAll(/xMax="([\d.]+)"/g)].map(match => Number(match[1])),
  );
}

export function listPdfFonts(pdf) {
  return runTools(pdf, 'pdffonts document.pdf');
}

/** Decodes the code from the first page, rasterised at 150 dpi. */
export function readPdfQrCode(pdf) {
  return runTools(
    pdf,
    'pdftoppm -r 150 -gray -singlefile document.pdf page',
    'zbarimg --quiet --raw page.pgm',
  ).trim();
}

export function checkPdfSignature(pdf) {
  return runTools(pdf, 'pdfsig -nocert document.pdf');
}
