import { z } from 'zod';
import { localizedTextSchema } from '../common/language';
import {
  FORMAT_VERSION,
  calendarDateSchema,
  formatVersionSchema,
  idSchema,
} from '../common/primitives';
import { modeSchema, roleSchema, serviceSchema } from '../model/catalogue';

const FIELD_TYPES = [
  'text',
  'number',
  'date',
  'select',
  'file',
  'textarea',
  'checkbox',
  'mobile',
  'email',
  'repeatingGroup',
] as const;
export const OFFICIAL_ACTIONS = [
  'forward',
  'sendBack',
  'return',
  'approve',
  'reject',
] as const;
export type OfficialAction = (typeof OFFICIAL_ACTIONS)[number];

const fieldKeySchema = z.string().regex(/^[A-Za-z][A-Za-z0-9_]{0,63}$/);
const expressionSchema = z.string().max(1000);
const templateSchema = z.string().max(20_000);
/** A number, a date, or for a repeating group a row count. */
const boundSchema = z.union([
  z.number(),
  calendarDateSchema,
  z.literal('today'),
]);

const baseFieldSchema = z.object({
  key: fieldKeySchema,
  label: localizedTextSchema,
  type: z.enum(FIELD_TYPES),
  required: z.boolean().default(false),
  options: z.array(z.string().min(1).max(200)).max(1000).optional(),
  maxLength: z.int().nonnegative().optional(),
  hint: localizedTextSchema.optional(),
  optionLabels: z.record(z.string(), localizedTextSchema).optional(),
  min: boundSchema.optional(),
  max: boundSchema.optional(),
  sectionId: idSchema.optional(),
  numberFormat: z.enum(['decimal', 'integer', 'rupees']).optional(),
  /** Fields with the same `reuseKey`, in any service, are prefilled from earlier answers and files. */
  reuseKey: fieldKeySchema.optional(),
});

const formFieldSchema = baseFieldSchema.extend({
  /** The columns of a `repeatingGroup`. Groups do not nest. */
  fields: z.array(baseFieldSchema).max(30).optional(),
});
export type FormField = z.infer<typeof formFieldSchema>;

const workflowStepSchema = z.object({
  id: idSchema,
  order: z.int(),
  /** For an automatic or web-service step, who takes over when a person is needed. */
  role: roleSchema,
  departmentId: idSchema,
  actor: z.enum(['official', 'citizen', 'automatic', 'webService']),
  formFields: z.array(formFieldSchema).max(100).default([]),
  name: localizedTextSchema.optional(),
  /** What a citizen step asks the applicant to do. */
  instructions: localizedTextSchema.optional(),
  actions: z.array(z.enum(OFFICIAL_ACTIONS)).min(1).optional(),
  /** For an automatic step. The first match decides; with none, the application moves on. */
  decisions: z
    .array(
      z.object({
        when: expressionSchema,
        action: z.enum(['approve', 'reject']),
        reason: localizedTextSchema.optional(),
      }),
    )
    .max(20)
    .optional(),
  webService: z
    .object({
      endpointId: idSchema,
      /** Request property name to field key. */
      request: z.record(z.string().max(64), fieldKeySchema),
      /** Key in `formFields` to a dotted path in the JSON reply. */
      response: z.record(fieldKeySchema, z.string().max(200)),
    })
    .optional(),
});
export type WorkflowStep = z.infer<typeof workflowStepSchema>;

const ruleSchema = z.object({
  id: idSchema,
  when: expressionSchema,
  effect: z.enum(['require', 'hide', 'fee', 'route', 'invalid']),
  target: expressionSchema,
  label: localizedTextSchema.optional(),
  message: localizedTextSchema.optional(),
  fromStepId: idSchema.optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

const serviceReportSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  /** Field keys, or `application.<property>` for number, status, beneficiary, office, submittedOn, decidedOn and fee. */
  columns: z.array(z.string().max(80)).min(1).max(30),
  /** Keeps the applications for which this expression over field keys holds. */
  when: expressionSchema.optional(),
  statuses: z.array(z.string().max(20)).max(10).optional(),
  groupBy: z.string().max(80).optional(),
  sums: z.array(z.string().max(80)).max(10).optional(),
});
export type ServiceReport = z.infer<typeof serviceReportSchema>;

/** The part of a version that a designer writes. */
export const versionContentSchema = z.object({
  fields: z.array(formFieldSchema).max(1000),
  steps: z.array(workflowStepSchema).max(30),
  rules: z.array(ruleSchema).max(2000),
  /** INR. */
  fee: z.number().nonnegative().max(10_000_000),
  needsIdentity: z.boolean(),
  needsESign: z.boolean(),
  /** Liquid. Used for every language that `output.templates` lacks. */
  outputTemplate: templateSchema,
  slaDays: z.int().nonnegative().max(365),

  sections: z
    .array(z.object({ id: idSchema, title: localizedTextSchema }))
    .max(50)
    .optional(),
  /** The fields that name the beneficiary. Without it, the applicant is the beneficiary. */
  beneficiary: z
    .object({
      nameKey: fieldKeySchema,
      dobKey: fieldKeySchema.optional(),
      genderKey: fieldKeySchema.optional(),
      /** Set when the beneficiary is usually the applicant, to prefill from the profile. */
      isUsuallyApplicant: z.boolean().optional(),
    })
    .optional(),
  /** Whose identity `needsIdentity` checks. The default is the applicant. */
  identitySubject: z.enum(['applicant', 'beneficiary']).optional(),
  officeRouting: z
    .object({
      fieldKey: fieldKeySchema,
      officeIdByValue: z.record(z.string(), idSchema),
    })
    .optional(),
  /** The default is online only. */
  deliveryModes: z.array(modeSchema).min(1).max(3).optional(),
  output: z
    .object({
      kind: z.enum(['certificate', 'licence', 'ticket']).optional(),
      title: localizedTextSchema.optional(),
      templates: z.record(z.string().max(3), templateSchema).optional(),
      /** Fields printed as a table under the template's text. */
      detailKeys: z.array(fieldKeySchema).max(30).optional(),
      /** Fields carried in the QR and shown on the verification page. */
      qrFieldKeys: z.array(fieldKeySchema).max(5).optional(),
      validityDays: z.int().positive().max(36_500).optional(),
      /** A date field on which validity ends. A ticket is valid on that day alone. */
      validUntilKey: fieldKeySchema.optional(),
      needsOfficialESign: z.boolean().optional(),
      /** The role that may redeem a ticket. */
      redeemRole: roleSchema.optional(),
    })
    .optional(),
  reports: z.array(serviceReportSchema).max(20).optional(),
  /** Yes-or-no questions asked before the form. */
  eligibility: z
    .array(
      z.object({
        id: idSchema,
        question: localizedTextSchema,
        eligibleAnswer: z.boolean(),
        explanation: localizedTextSchema,
      }),
    )
    .max(10)
    .optional(),
  /** The senior role, in the service's department, that may act on overdue tasks. */
  escalation: z.object({ role: roleSchema }).optional(),
  appeal: z
    .object({ role: roleSchema, slaDays: z.int().positive().max(365) })
    .optional(),
});
export type VersionContent = z.infer<typeof versionContentSchema>;

/** `services/{serviceId}/versions/{version}`. Never changes once published. */
export const serviceVersionSchema = versionContentSchema.extend({
  formatVersion: formatVersionSchema.default(FORMAT_VERSION),
  serviceId: idSchema,
  version: z.int().positive(),
  publishedAt: z.iso.datetime({ offset: true }),
});
export type ServiceVersion = z.infer<typeof serviceVersionSchema>;

/** What Arzi Studio edits, imports, exports and publishes. */
export const serviceDefinitionSchema = z.object({
  formatVersion: formatVersionSchema.default(FORMAT_VERSION),
  service: serviceSchema.pick({
    tenantId: true,
    departmentId: true,
    slug: true,
    name: true,
    description: true,
    icon: true,
    category: true,
    modes: true,
  }),
  content: versionContentSchema,
});
export type ServiceDefinition = z.infer<typeof serviceDefinitionSchema>;
