import { z } from 'zod';

export const signingKeysSchema = z.object({
  /** The 32-byte Ed25519 seed, in hexadecimal. */
  qrSecretKey: z.string().regex(/^[0-9a-f]{64}$/i),
  /** An RSA key and its certificates, each in PEM. */
  pdfPrivateKey: z.string().min(1),
  pdfCertificate: z.string().min(1),
  pdfCertificateChain: z.array(z.string()).default([]),
});

export type SigningKeys = z.infer<typeof signingKeysSchema>;
