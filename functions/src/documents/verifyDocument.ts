import {
  applicationSchema,
  canRedeemTicket,
  canRevokeDocument,
  documentSchema,
  isInvolvedStaff,
  tenantSchema,
  verifyDocumentContract,
  verifyDocumentRecord,
  verifyQrContent,
  type IssuedDocument,
  type ScanResult,
  type Staff,
} from '@arzi/domain';
import { definePublicCallable } from '../core/callable';
import type { Context } from '../core/context';
import { readRecord, requireRecord } from '../core/records';
import { readStaff } from '../core/staff';

/** A gate checks a queue of tickets from one address. */
export const VERIFICATIONS_PER_MINUTE = 120;

const NO_PERMISSIONS = {
  applicationId: null,
  canRevoke: false,
  canRedeem: false,
};

export function readDocument(context: Context, documentId: string) {
  return readRecord(context, `documents/${documentId}`, documentSchema);
}

export function readTenant(context: Context, tenantId: string) {
  return readRecord(context, `tenants/${tenantId}`, tenantSchema);
}

/** Checks the signature, and only then reads the document's current state. */
export async function verifyQrOnline(context: Context, qrContent: string) {
  const offline = await verifyQrContent(
    qrContent,
    async tenantId => (await readTenant(context, tenantId)) ?? undefined,
    context.now,
  );
  if (offline.document === null) {
    return { verification: offline, record: null };
  }
  const record = await readDocument(context, offline.document.id);
  return { verification: verifyDocumentRecord(record, context.now), record };
}

export async function createStaffScanResult(
  context: Context,
  staff: Staff,
  document: IssuedDocument,
): Promise<ScanResult> {
  const verification = verifyDocumentRecord(document, context.now);
  const application = await requireRecord(
    context,
    `applications/${document.applicationId}`,
    applicationSchema,
  );
  return {
    ...verification,
    applicationId: isInvolvedStaff(staff, application) ? application.id : null,
    canRevoke: !document.revocation && canRevokeDocument(staff, document),
    canRedeem:
      verification.status === 'valid' && canRedeemTicket(staff, document),
  };
}

export const verifyDocument = definePublicCallable(
  verifyDocumentContract,
  { requestsPerMinute: VERIFICATIONS_PER_MINUTE },
  async (context, { qrContent }) => {
    const { caller } = context;
    const [{ verification, record }, staff] = await Promise.all([
      verifyQrOnline(context, qrContent),
      caller && readStaff({ ...context, caller }),
    ]);
    return record && staff
      ? createStaffScanResult(context, staff, record)
      : { ...verification, ...NO_PERMISSIONS };
  },
);
