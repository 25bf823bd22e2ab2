import {
  ArziError,
  canRedeemTicket,
  canRevokeDocument,
  documentSchema,
  getDocumentStatus,
  redeemTicketContract,
  revokeDocumentContract,
  type IssuedDocument,
  type Staff,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { requireRecord } from '../core/records';
import { requireStaff } from '../core/staff';
import { createStaffScanResult } from './verifyDocument';

/** Applies `change` in a transaction; returning null leaves the document as it is. */
async function changeDocument(
  context: CallerContext,
  documentId: string,
  isAllowed: (staff: Staff, document: IssuedDocument) => boolean,
  change: (document: IssuedDocument) => Partial<IssuedDocument> | null,
) {
  const staff = await requireStaff(context);
  const path = `documents/${documentId}`;
  const document = await context.firestore.runTransaction(async transaction => {
    const current = await requireRecord(
      { ...context, transaction },
      path,
      documentSchema,
    );
    if (!isAllowed(staff, current)) {
      throw new ArziError(
        'permission-denied',
        `Account ${staff.uid} may not change document ${documentId}`,
      );
    }
    const update = change(current);
    if (update) {
      transaction.update(context.firestore.doc(path), update);
    }
    return { ...current, ...update };
  });
  return {
    document,
    scanResult: await createStaffScanResult(context, staff, document),
  };
}

/** A repeated request keeps the first reason. */
export const revokeDocument = defineCallable(
  revokeDocumentContract,
  async (context, { documentId, reason }) => {
    const revocation = {
      reason,
      byUid: context.caller.uid,
      at: context.now.toISOString(),
    };
    const { scanResult } = await changeDocument(
      context,
      documentId,
      canRevokeDocument,
      document => (document.revocation ? null : { revocation }),
    );
    return scanResult;
  },
);

export const redeemTicket = defineCallable(
  redeemTicketContract,
  async (context, { documentId, idempotencyKey }) => {
    const redemption = {
      idempotencyKey,
      byUid: context.caller.uid,
      at: context.now.toISOString(),
    };
    const { document, scanResult } = await changeDocument(
      context,
      documentId,
      canRedeemTicket,
      ticket =>
        getDocumentStatus(ticket, context.now) === 'valid'
          ? { redemption }
          : null,
    );
    return {
      ...scanResult,
      isAdmitted:
        document.redemption?.idempotencyKey === idempotencyKey &&
        document.redemption.byUid === context.caller.uid,
    };
  },
);
