import { createPrivateKey, subtle, X509Certificate } from 'node:crypto';
import { CryptoKeySigner, PDF } from '@libpdf/core';
import type { SigningKeys } from '../signingKeys';

export type SignPdf = (pdf: Uint8Array, signedAt: Date) => Promise<Uint8Array>;

/** Adds a PAdES B-B signature (RSA, SHA-256) that covers the whole file. */
export async function createPdfSigner(keys: SigningKeys): Promise<SignPdf> {
  const algorithm = 'RSASSA-PKCS1-v1_5';
  const privateKey = await subtle.importKey(
    'pkcs8',
    createPrivateKey(keys.pdfPrivateKey).export({
      type: 'pkcs8',
      format: 'der',
    }),
    { name: algorithm, hash: 'SHA-256' },
    false,
    ['sign'],
  );
  const signer = new CryptoKeySigner(
    privateKey,
    decodeCertificate(keys.pdfCertificate),
    'RSA',
    algorithm,
    keys.pdfCertificateChain.map(decodeCertificate),
  );

  return async (pdf, signedAt) => {
    const document = await PDF.load(pdf);
    const { bytes } = await document.sign({ signer, signingTime: signedAt });
    return bytes;
  };
}

function decodeCertificate(pem: string): Uint8Array {
  return new Uint8Array(new X509Certificate(pem).raw);
}
