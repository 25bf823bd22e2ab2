import { randomBytes } from 'node:crypto';
import { generate } from 'selfsigned';
import type { SigningKeys } from '../../functions/src/documents/signingKeys';

/** A self-signed certificate: PDF readers report its issuer as untrusted. */
export async function generateSigningKeys(): Promise<SigningKeys> {
  const certificate = await generate(
    [{ name: 'commonName', value: 'Arzi development signer' }],
    {
      algorithm: 'sha256',
      notBeforeDate: new Date('2020-01-01'),
      notAfterDate: new Date('2045-01-01'),
      extensions: [
        { name: 'keyUsage', digitalSignature: true, nonRepudiation: true },
      ],
    },
  );
  return {
    qrSecretKey: randomBytes(32).toString('hex'),
    pdfPrivateKey: certificate.private,
    pdfCertificate: certificate.cert,
    pdfCertificateChain: [],
  };
}
