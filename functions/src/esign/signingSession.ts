import { randomUUID } from 'node:crypto';
import {
  ArziError,
  E_SIGN_RETURN_URL,
  FORMAT_VERSION,
  SYSTEM_ROLES,
  confirmESignContract,
  signatureSchema,
  startESignContract,
  userSchema,
  type Signature,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';
import { readRecord, requireRecord } from '../core/records';
import { readStaff, requireGrant } from '../core/staff';

const MAX_SESSIONS_PER_HOUR = 200;

async function readSignerName(
  context: CallerContext,
  walkInName: string | null | undefined,
): Promise<string> {
  if (walkInName) {
    await requireGrant(context, { role: SYSTEM_ROLES.operator });
    return walkInName;
  }
  const { uid } = context.caller;
  const [staff, user] = await Promise.all([
    readStaff(context),
    readRecord(context, `users/${uid}`, userSchema),
  ]);
  const name = staff?.name || user?.name;
  if (!name) {
    throw new ArziError(
      'profile-incomplete',
      `Account ${uid} has no name to sign with`,
    );
  }
  return name;
}

export const startESign = defineCallable(
  startESignContract,
  async (context, request) => {
    const { contentHashes, description, language } = request;
    const { uid } = context.caller;
    await consumeRateLimit(context, {
      key: `startESign ${uid}`,
      limit: MAX_SESSIONS_PER_HOUR,
      windowMs: 3_600_000,
    });
    const signerName = await readSignerName(context, request.signerName);
    const id = randomUUID();
    const { reference, pageUrl } = await context.providers.eSign.startSession(
      {
        signerName,
        description,
        contentHashes,
        language,
        returnUrl: E_SIGN_RETURN_URL,
      },
      id,
    );
    const signature: Signature = {
      formatVersion: FORMAT_VERSION,
      id,
      uid,
      signerName,
      contentHashes,
      status: 'started',
      providerReference: reference,
      createdAt: context.now.toISOString(),
      signedAt: null,
    };
    await context.firestore.doc(`signatures/${id}`).create(signature);
    return { signatureId: id, pageUrl };
  },
);

/** Asks the provider. Nothing that the app or the page reports can mark a signature signed. */
export const confirmESign = defineCallable(
  confirmESignContract,
  async (context, { signatureId }) => {
    const path = `signatures/${signatureId}`;
    const signature = await requireRecord(context, path, signatureSchema);
    if (signature.uid !== context.caller.uid) {
      throw new ArziError(
        'permission-denied',
        `signatureId ${signatureId} belongs to another account`,
      );
    }
    if (signature.status !== 'started') {
      return { status: signature.status, signedAt: signature.signedAt };
    }
    const status = await context.providers.eSign.getStatus(
      signature.providerReference,
    );
    const signedAt = status === 'signed' ? context.now.toISOString() : null;
    if (status !== 'started') {
      await context.firestore.doc(path).update({ status, signedAt });
    }
    return { status, signedAt };
  },
);
