import { z } from 'zod';
import {
  formValuesSchema,
  formatVersionSchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { applicationStatusSchema } from './application';
import { roleSchema } from './catalogue';

const ACTION_TYPES = [
  'submit',
  'pay',
  'forward',
  'sendBack',
  'return',
  'reply',
  'approve',
  'reject',
  'deliver',
  'withdraw',
  'assign',
  'escalate',
  'appeal',
  'reopen',
  'handover',
] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

/** `applications/{id}/actions/{id}`: one entry of the history that the applicant sees. */
export const actionSchema = z.object({
  formatVersion: formatVersionSchema,
  id: idSchema,
  applicationId: idSchema,
  /** Lets an export read the history of many applications in one query. */
  serviceId: idSchema,
  /** Position in the history, from 1. */
  sequence: z.int().positive(),
  type: z.enum(ACTION_TYPES),
  stepId: z.string().nullable(),
  /** Null when the system acted. */
  actorUid: idSchema.nullable(),
  actorRole: roleSchema.nullable(),
  /** Set on a return, a rejection and a reply. */
  comment: z.string(),
  /** On a reply: the changed values, with null for a removed one. */
  formData: formValuesSchema,
  /** On a reply: what the changed fields held before. */
  previousValues: formValuesSchema,
  /** The bulk request that the action was part of. */
  bulkId: idSchema.nullable(),
  at: instantSchema,
  /** The application's status once the request had finished. */
  status: applicationStatusSchema,
});
export type Action = z.infer<typeof actionSchema>;

/** `applications/{id}/notes/{actionId}`: the part of an official's action that only staff see. */
export const noteSchema = actionSchema
  .pick({
    formatVersion: true,
    id: true,
    applicationId: true,
    serviceId: true,
    sequence: true,
    stepId: true,
    comment: true,
    formData: true,
    at: true,
  })
  .extend({ actorName: z.string() });
export type Note = z.infer<typeof noteSchema>;

/** `officialData/{applicationId}`: the latest value of every official form field. Staff only. */
export const officialDataSchema = z.object({
  formatVersion: formatVersionSchema,
  values: formValuesSchema,
});

export function createHistoryQuery(
  applicationId: string,
  collection: 'actions' | 'notes',
): QuerySpec {
  return {
    collection: `applications/${applicationId}/${collection}`,
    orderBy: [['sequence', 'asc']],
  };
}
