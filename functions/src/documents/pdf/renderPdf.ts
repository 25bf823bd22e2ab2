import path from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import QRCode from 'qrcode';
import type { PdfContent } from './content';

/** Typst memoises layout; entries unused for this many renders are freed. */
const CACHE_MAX_AGE = 10;

export type RenderPdf = (content: PdfContent) => Promise<Uint8Array>;

/** A character that no shipped font covers is drawn as an empty box. */
export function createPdfRenderer(assetsDirectory: string): RenderPdf {
  const compiler = NodeCompiler.create({
    workspace: assetsDirectory,
    fontArgs: [{ fontPaths: [path.join(assetsDirectory, 'fonts')] }],
  });

  return async ({ qrContent, ...content }) => {
    const qrSvg = await QRCode.toString(qrContent, {
      type: 'svg',
      errorCorrectionLevel: 'L',
    });
    const compilation = compiler.compile({
      mainFilePath: path.join(assetsDirectory, 'document.typ'),
      inputs: { content: JSON.stringify({ ...content, qrSvg }) },
    });
    const document = compilation.result;
    if (!document) {
      const diagnostics = compilation.takeError()?.shortDiagnostics;
      throw new Error(`document.typ failed: ${JSON.stringify(diagnostics)}`);
    }
    const pdf = compiler.pdf(document);
    compiler.evictCache(CACHE_MAX_AGE);
    return pdf;
  };
}
