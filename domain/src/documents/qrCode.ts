import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, utf8 } from '@scure/base';
import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common/primitives';
import { tenantIdSchema } from '../model/catalogue';
import { documentKindSchema, type DocumentKind } from './document';

// Printed codes are permanent: change none of this without a new format version.
const QR_FORMAT_VERSION = 1;
const SIGNATURE_CONTEXT = 'arzi-document-qr:';
const KEY_ID_BYTES = 6;
const CODE_PATTERN = /\/v\/([\w-]+)\.([\w-]+)$/;
const payloadSchema = z.tuple([
  z.literal(QR_FORMAT_VERSION),
  z.string(),
  tenantIdSchema,
  idSchema,
  documentKindSchema,
  z.string(),
  calendarDateSchema.nullable(),
  z.array(z.tuple([z.string(), z.string()])),
  calendarDateSchema.nullish(),
]);

const MAX_PAYLOAD_BYTES = 300;
const MAX_TEXT_LENGTH = 60;
const MIN_TEXT_LENGTH = 12;
export const MAX_QR_CONTENT_LENGTH = 1000;

type QrField = [label: string, value: string];

interface QrClaims {
  tenantId: string;
  documentId: string;
  kind: DocumentKind;
  applicationNumber: string;
  validFrom: string | null;
  validUntil: string | null;
  fields: QrField[];
}

export interface QrCode {
  keyId: string;
  claims: QrClaims;
  payload: string;
  signature: string;
}

export interface QrKey {
  keyId: string;
  /** Base64url, as listed in `Tenant.qrPublicKeys`. */
  publicKey: string;
  secretKey: Uint8Array;
}

export function createQrKey(secretKey: Uint8Array): QrKey {
  const publicKey = ed25519.getPublicKey(secretKey);
  return {
    keyId: base64urlnopad.encode(sha256(publicKey).slice(0, KEY_ID_BYTES)),
    publicKey: base64urlnopad.encode(publicKey),
    secretKey,
  };
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}

/** Shortens the longest texts, then drops the last fields, until the payload fits. */
function encodePayload(keyId: string, claims: QrClaims): string {
  let maxLength = MAX_TEXT_LENGTH;
  let fieldCount = claims.fields.length;
  while (true) {
    const payload: z.infer<typeof payloadSchema> = [
      QR_FORMAT_VERSION,
      keyId,
      claims.tenantId,
      claims.documentId,
      claims.kind,
      claims.applicationNumber,
      claims.validUntil,
      claims.fields
        .slice(0, fieldCount)
        .map(([label, value]) => [
          truncateText(label, maxLength),
          truncateText(value, maxLength),
        ]),
      claims.validFrom,
    ];
    const bytes = utf8.decode(JSON.stringify(payload));
    if (bytes.length <= MAX_PAYLOAD_BYTES || fieldCount === 0) {
      return base64urlnopad.encode(bytes);
    }
    if (maxLength > MIN_TEXT_LENGTH) {
      maxLength -= 1;
    } else {
      fieldCount -= 1;
    }
  }
}

function getSignedMessage(payload: string): Uint8Array {
  return utf8.decode(SIGNATURE_CONTEXT + payload);
}

export function signQrCode(baseUrl: string, claims: QrClaims, key: QrKey) {
  const payload = encodePayload(key.keyId, claims);
  const signature = base64urlnopad.encode(
    ed25519.sign(getSignedMessage(payload), key.secretKey),
  );
  return { content: `${baseUrl}/v/${payload}.${signature}`, signature };
}

/**
 * Returns `foreign` for text that is not one of our URLs, and `malformed` for one whose
 * payload cannot be decoded. The claims of the result are not yet verified.
 */
export function parseQrCode(content: string): QrCode | 'foreign' | 'malformed' {
  const [, payload, signature] =
    content.length <= MAX_QR_CONTENT_LENGTH
      ? (CODE_PATTERN.exec(content.trim()) ?? [])
      : [];
  if (!payload || !signature) {
    return 'foreign';
  }
  try {
    const json = utf8.encode(base64urlnopad.decode(payload));
    const [
      ,
      keyId,
      tenantId,
      documentId,
      kind,
      number,
      validUntil,
      fields,
      validFrom,
    ] = payloadSchema.parse(JSON.parse(json));
    return {
      keyId,
      payload,
      signature,
      claims: {
        tenantId,
        documentId,
        kind,
        applicationNumber: number,
        validFrom: validFrom ?? null,
        validUntil,
        fields,
      },
    };
  } catch {
    return 'malformed';
  }
}

export function hasValidSignature(code: QrCode, publicKey: string): boolean {
  try {
    return ed25519.verify(
      base64urlnopad.decode(code.signature),
      getSignedMessage(code.payload),
      base64urlnopad.decode(publicKey),
    );
  } catch {
    // Thrown for a signature that is not 64 bytes of base64url.
    return false;
  }
}
