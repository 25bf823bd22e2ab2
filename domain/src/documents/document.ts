import { z } from 'zod';
import { getCalendarDate } from '../common/calendar';
import { localizedTextSchema } from '../common/language';
import {
  calendarDateSchema,
  formatVersionSchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { isOfficialRole } from '../model/access';
import { roleSchema, tenantIdSchema } from '../model/catalogue';
import { fileRefSchema } from '../model/files';
import type { Staff } from '../model/people';

export const documentKindSchema = z.enum([
  'ack',
  'receipt',
  'certificate',
  'licence',
  'ticket',
  'order',
]);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** `documents/{id}`. The id is random, and is also the id of its PDF file. */
export const documentSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  kind: documentKindSchema,
  applicationId: idSchema,
  applicationNumber: z.string(),
  tenantId: tenantIdSchema,
  departmentId: idSchema,
  officeId: idSchema.nullable(),
  timeZone: z.string(),

  /** The document's public verification page. */
  url: z.string(),
  /** The whole text of the QR code. */
  qrPayload: z.string(),
  /** The Ed25519 signature at the end of `qrPayload`. */
  signature: z.string(),
  file: fileRefSchema,
  lockerPushed: z.boolean(),

  title: localizedTextSchema,
  authorityName: localizedTextSchema,
  beneficiaryName: z.string(),
  /** The deciding role and office, or the department when nobody decided. */
  signerName: localizedTextSchema,
  /** The service's `qrFieldKeys`, which anybody who has `url` can see. */
  publicFields: z.array(
    z.object({ label: localizedTextSchema, value: localizedTextSchema }),
  ),

  issuedOn: calendarDateSchema,
  /** The first valid day of a ticket for a visit date; otherwise null. */
  validFrom: calendarDateSchema.nullable().default(null),
  /** The last valid day; null for a document that does not expire. */
  validUntil: calendarDateSchema.nullable(),
  decidedByRole: roleSchema.nullable(),
  redeemRole: roleSchema.nullable(),
  revocation: z
    .object({ reason: z.string(), byUid: idSchema, at: instantSchema })
    .nullable(),
  redemption: z
    .object({ idempotencyKey: idSchema, byUid: idSchema, at: instantSchema })
    .nullable(),
  /** Set on a rejection order when an appeal reopens the application. */
  supersededAt: instantSchema.nullable(),
});
export type IssuedDocument = z.infer<typeof documentSchema>;

export const documentStatusSchema = z.enum([
  'valid',
  'upcoming',
  'expired',
  'revoked',
  'redeemed',
  'superseded',
]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

/** The status that follows from the dates alone. */
export function getValidity(
  { validFrom, validUntil }: Pick<IssuedDocument, 'validFrom' | 'validUntil'>,
  timeZone: string,
  now: Date,
): 'upcoming' | 'valid' | 'expired' {
  const today = getCalendarDate(now, timeZone);
  if (validFrom !== null && today < validFrom) {
    return 'upcoming';
  }
  return validUntil !== null && today > validUntil ? 'expired' : 'valid';
}

export function getDocumentStatus(
  document: IssuedDocument,
  now: Date,
): DocumentStatus {
  if (document.revocation) {
    return 'revoked';
  }
  if (document.supersededAt) {
    return 'superseded';
  }
  if (document.redemption) {
    return 'redeemed';
  }
  return getValidity(document, document.timeZone, now);
}

/** Whether the document is the result of an approval. */
export function isEntitlement(
  kind: DocumentKind,
): kind is 'certificate' | 'licence' | 'ticket' {
  return kind === 'certificate' || kind === 'licence' || kind === 'ticket';
}

function listIssuingOfficeRoles(staff: Staff, document: IssuedDocument) {
  return staff.grants
    .filter(
      grant =>
        grant.departmentId === document.departmentId &&
        grant.officeId === document.officeId,
    )
    .map(grant => grant.role);
}

/** The department's administrator, or the deciding role of the issuing office. */
export function canRevokeDocument(
  staff: Staff,
  document: IssuedDocument,
): boolean {
  return (
    isEntitlement(document.kind) &&
    (staff.adminDepartmentIds.includes(document.departmentId) ||
      listIssuingOfficeRoles(staff, document).some(
        role => role === document.decidedByRole,
      ))
  );
}

/** The service's `redeemRole`, or without one any official of the issuing office. */
export function canRedeemTicket(
  staff: Staff,
  document: IssuedDocument,
): boolean {
  return (
    document.kind === 'ticket' &&
    listIssuingOfficeRoles(staff, document).some(role =>
      document.redeemRole ? role === document.redeemRole : isOfficialRole(role),
    )
  );
}

export function createDeliveredApplicationsQuery(uid: string): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['applicantUid', '==', uid],
      ['status', '==', 'delivered'],
    ],
    orderBy: [['submittedAt', 'desc']],
  };
}
