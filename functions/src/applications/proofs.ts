import {
  ArziError,
  identityCheckSchema,
  isProofOfSubject,
  signatureSchema,
  type Application,
  type Person,
  type Signature,
} from '@arzi/domain';
import type { CallerContext } from '../core/context';
import { readRecord } from '../core/records';

export async function requireIdentityMatch(
  context: CallerContext,
  checkId: string | null,
  subject: Person,
): Promise<Application['identity']> {
  const check =
    checkId === null
      ? null
      : await readRecord(
          context,
          `identityChecks/${checkId}`,
          identityCheckSchema,
        );
  if (
    check?.uid !== context.caller.uid ||
    !isProofOfSubject(check.person, subject)
  ) {
    throw new ArziError(
      'identity-required',
      `identityCheckId ${checkId} is not the caller's match of the person whom the service checks`,
    );
  }
  return { checkId: check.id, lastDigits: check.lastDigits };
}

/** Returns the signature if the caller completed it. */
export async function readOwnSignature(
  context: CallerContext,
  signatureId: string | null | undefined,
): Promise<Signature | null> {
  const signature = signatureId
    ? await readRecord(context, `signatures/${signatureId}`, signatureSchema)
    : null;
  return signature?.uid === context.caller.uid && signature.status === 'signed'
    ? signature
    : null;
}

/** Returns the signature's id if it covers `contentHash`. */
export function requireSignedContent(
  signature: Signature | null,
  contentHash: string,
): string {
  if (!signature?.contentHashes.includes(contentHash)) {
    throw new ArziError(
      'signature-required',
      `signatureId does not name the caller's signature of contentHash ${contentHash}`,
    );
  }
  return signature.id;
}
