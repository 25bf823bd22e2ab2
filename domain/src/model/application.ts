import { z } from 'zod';
import { languageSchema, localizedTextSchema } from '../common/language';
import {
  calendarDateSchema,
  formValuesSchema,
  formatVersionSchema,
  idSchema,
  instantSchema,
  mobileSchema,
  paiseSchema,
} from '../common/primitives';
import { modeSchema, roleSchema, tenantIdSchema } from './catalogue';
import { fileRefSchema } from './files';
import { personSchema } from './people';

const APPLICATION_STATUSES = [
  'draft',
  'submitted',
  'awaiting_payment',
  'in_process',
  'query_raised',
  'approved',
  'rejected',
  'delivered',
  'withdrawn',
] as const;
export const applicationStatusSchema = z.enum(APPLICATION_STATUSES);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

export const feeLineSchema = z.object({
  label: localizedTextSchema.nullable(),
  amountPaise: z.int(),
});
export type FeeLine = z.infer<typeof feeLineSchema>;

/** What the applicant must answer while the status is `query_raised`. */
const openQuerySchema = z.object({
  /** `return` is an official's question; `step` is a planned citizen step. */
  kind: z.enum(['return', 'step']),
  comment: z.string(),
  /** The fields that the official flagged. */
  fieldKeys: z.array(z.string()),
  raisedByRole: roleSchema.nullable(),
  raisedAt: instantSchema,
});

const decisionSchema = z.object({
  outcome: z.enum(['approved', 'rejected', 'withdrawn']),
  stepId: z.string().nullable(),
  /** Null for an automatic decision. */
  actorUid: idSchema.nullable(),
  actorRole: roleSchema.nullable(),
  /** The reason for a rejection. */
  comment: z.string(),
  /** The official's e-signature, where the service asks for one. */
  signatureId: idSchema.nullable(),
  at: instantSchema,
  /** The date of `at` in the application's time zone. */
  on: calendarDateSchema,
});
export type Decision = z.infer<typeof decisionSchema>;

const appealReasonSchema = z.enum(['rejection', 'delay']);
export type AppealReason = z.infer<typeof appealReasonSchema>;

/** `applications/{id}`. Everything here is visible to the applicant. */
export const applicationSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  number: z.string(),
  kind: z.enum(['service', 'appeal']),
  tenantId: tenantIdSchema,
  departmentId: idSchema,
  officeId: idSchema.nullable(),
  /** One key for each department and office that takes part. */
  officeKeys: z.array(z.string()),
  timeZone: z.string(),
  serviceId: idSchema,
  serviceName: localizedTextSchema,
  version: z.int().positive(),

  /** Null until a walk-in claims the application. */
  applicantUid: idSchema.nullable(),
  applicantName: z.string(),
  applicantMobile: mobileSchema.nullable(),
  submittedByUid: idSchema,
  /** The submitting operator, until handover. */
  operatorUid: idSchema.nullable(),
  beneficiary: personSchema,
  /** `normalizeSearchText` of the beneficiary's name. */
  searchName: z.string(),
  language: languageSchema,
  mode: modeSchema,
  deliveryMode: modeSchema,

  data: formValuesSchema,
  annexures: z.array(fileRefSchema),
  identity: z.object({ checkId: idSchema, lastDigits: z.string() }).nullable(),
  signed: z.boolean(),
  signatureId: idSchema.nullable(),

  feePaise: paiseSchema,
  feeLines: z.array(feeLineSchema),
  /** The status of the latest payment attempt; null before the first. */
  paymentStatus: z
    .enum(['initiated', 'success', 'failed', 'pending'])
    .nullable(),
  paymentId: idSchema.nullable(),

  status: applicationStatusSchema,
  /** Increases whenever the task changes. Requests carry it as `expectedRevision`. */
  revision: z.int().nonnegative(),
  actionCount: z.int().nonnegative(),
  currentStepId: z.string().nullable(),
  currentDepartmentId: idSchema.nullable(),
  completedStepIds: z.array(z.string()),
  assigneeRole: roleSchema.nullable(),
  /** Null while unpaid, with the applicant, with a web service, or closed. */
  queueKey: z.string().nullable(),
  /** The senior role's queue, while an escalated application has a `queueKey`. */
  escalationQueueKey: z.string().nullable(),
  escalatedAt: instantSchema.nullable(),
  query: openQuerySchema.nullable(),
  /** Time spent in finished waits for the applicant's payment or reply. */
  applicantWaitMs: z.number().nonnegative(),
  decision: decisionSchema.nullable(),
  /** The latest document of each purpose. `output` is a certificate, licence, ticket or order. */
  documentIds: z.object({
    ack: idSchema.optional(),
    receipt: idSchema.optional(),
    output: idSchema.optional(),
  }),
  handedOverAt: instantSchema.nullable(),

  /** On an appeal: the application that it concerns. */
  appealOf: z
    .object({
      applicationId: idSchema,
      number: z.string(),
      reason: appealReasonSchema,
      decidedByUid: idSchema.nullable(),
    })
    .nullable(),
  /** On an appealed application: its latest appeal. */
  appeal: z
    .object({
      applicationId: idSchema,
      reason: appealReasonSchema,
      filedAt: instantSchema,
    })
    .nullable(),

  submittedAt: instantSchema,
  /** The date of `submittedAt` in `timeZone`. */
  submittedOn: calendarDateSchema,
  dueDate: calendarDateSchema,
  updatedAt: instantSchema,
});
export type Application = z.infer<typeof applicationSchema>;

export function formatApplicationNumber(
  tenantCode: string,
  serviceSlug: string,
  year: string,
  sequence: number,
): string {
  return [
    tenantCode,
    serviceSlug.toUpperCase(),
    year,
    String(sequence).padStart(7, '0'),
  ].join('-');
}
