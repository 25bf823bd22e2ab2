import { ArziError, createQrKey, type QrKey } from '@arzi/domain';
import type { RenderPdf } from './pdf/renderPdf';
import type { SignPdf } from './pdf/signPdf';
import type { SigningKeys } from './signingKeys';

export interface DocumentEngine {
  assetsDirectory: string;
  getQrKey(): Promise<QrKey>;
  renderPdf: RenderPdf;
  signPdf: SignPdf;
}

/** Keeps the first successful result; a failure is tried again on the next call. */
function memoizeLoader<T>(load: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | undefined;
  return () =>
    (result ??= load().catch(error => {
      result = undefined;
      throw error;
    }));
}

/** The renderer, the signer and the keys load on first use, to keep cold starts short. */
export function createDocumentEngine(
  assetsDirectory: string,
  loadKeys: () => Promise<SigningKeys | undefined>,
): DocumentEngine {
  async function requireKeys(): Promise<SigningKeys> {
    const keys = await loadKeys();
    if (keys === undefined) {
      throw new ArziError(
        'provider-unavailable',
        'signingKeys is not configured',
      );
    }
    return keys;
  }

  const getRenderer = memoizeLoader(async () => {
    const { createPdfRenderer } = await import('./pdf/renderPdf');
    return createPdfRenderer(assetsDirectory);
  });
  const getSigner = memoizeLoader(async () => {
    const { createPdfSigner } = await import('./pdf/signPdf');
    return createPdfSigner(await requireKeys());
  });

  return {
    assetsDirectory,
    getQrKey: memoizeLoader(async () => {
      const { qrSecretKey } = await requireKeys();
      return createQrKey(Uint8Array.from(Buffer.from(qrSecretKey, 'hex')));
    }),
    renderPdf: async content => (await getRenderer())(content),
    signPdf: async (pdf, signedAt) => (await getSigner())(pdf, signedAt),
  };
}
