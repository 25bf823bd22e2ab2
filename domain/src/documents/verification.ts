import { z } from 'zod';
import type { Tenant } from '../model/catalogue';
import {
  documentSchema,
  documentStatusSchema,
  getDocumentStatus,
  getValidity,
  type IssuedDocument,
} from './document';
import { hasValidSignature, parseQrCode, type QrCode } from './qrCode';

/** What anybody who holds the QR code or the URL may see. */
const publicDocumentSchema = documentSchema
  .pick({
    id: true,
    kind: true,
    applicationNumber: true,
    authorityName: true,
    publicFields: true,
    validUntil: true,
  })
  .extend({
    /** The remaining fields are null when the check ran offline. */
    title: documentSchema.shape.title.nullable(),
    issuedOn: documentSchema.shape.issuedOn.nullable(),
    /** When the document was revoked, superseded or redeemed. */
    endedAt: documentSchema.shape.supersededAt,
  });
export type PublicDocument = z.infer<typeof publicDocumentSchema>;

export const verificationSchema = z.object({
  /**
   * `altered`: the code does not match its signature. `forged`: the tenant never published
   * its key. `unknown`: there is no such document. `foreign`: it is not an Arzi code.
   */
  status: z.enum([
    ...documentStatusSchema.options,
    'altered',
    'forged',
    'unknown',
    'foreign',
  ]),
  /** Null unless the document is authentic. */
  document: publicDocumentSchema.nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;
export type VerificationStatus = Verification['status'];

/** Verifies a decoded code with `tenant`'s public keys alone, so it cannot see a revocation. */
function verifySignature(
  code: QrCode,
  tenant: Tenant | undefined,
  now: Date,
): Verification {
  const publicKey = Object.entries(tenant?.qrPublicKeys ?? {}).find(
    ([keyId]) => keyId === code.keyId,
  )?.[1];
  if (!tenant || !publicKey) {
    return { status: 'forged', document: null };
  }
  if (!hasValidSignature(code, publicKey)) {
    return { status: 'altered', document: null };
  }
  const { documentId, kind, applicationNumber, validUntil, fields } =
    code.claims;
  return {
    status: getValidity(code.claims, tenant.timeZone, now),
    document: {
      id: documentId,
      kind,
      applicationNumber,
      validUntil,
      authorityName: tenant.authorityName,
      publicFields: fields.map(([label, value]) => ({
        label: { en: label },
        value: { en: value },
      })),
      title: null,
      issuedOn: null,
      endedAt: null,
    },
  };
}

/** The offline check, which the server also runs before it reads the document. */
export async function verifyQrContent(
  content: string,
  findTenant: (tenantId: string) => Promise<Tenant | undefined>,
  now: Date,
): Promise<Verification> {
  const code = parseQrCode(content);
  if (code === 'foreign') {
    return { status: 'foreign', document: null };
  }
  if (code === 'malformed') {
    return { status: 'altered', document: null };
  }
  return verifySignature(code, await findTenant(code.claims.tenantId), now);
}

export function verifyDocumentRecord(
  document: IssuedDocument | null,
  now: Date,
): Verification {
  if (!document) {
    return { status: 'unknown', document: null };
  }
  const endedAt =
    document.revocation?.at ?? document.supersededAt ?? document.redemption?.at;
  return {
    status: getDocumentStatus(document, now),
    document: publicDocumentSchema.parse({
      ...document,
      endedAt: endedAt ?? null,
    }),
  };
}

export const VERIFICATION_TONES = {
  valid: 'success',
  upcoming: 'attention',
  expired: 'attention',
  redeemed: 'attention',
  superseded: 'attention',
  foreign: 'attention',
  revoked: 'error',
  altered: 'error',
  forged: 'error',
  unknown: 'error',
} as const satisfies Record<VerificationStatus, string>;
