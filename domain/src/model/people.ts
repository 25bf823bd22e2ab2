import { z } from 'zod';
import { defineContract } from '../common/contract';
import { languageSchema } from '../common/language';
import {
  calendarDateSchema,
  formatVersionSchema,
  genderSchema,
  idSchema,
  mobileSchema,
  personNameSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { roleSchema, tenantIdSchema } from './catalogue';

export const personSchema = z.object({
  name: personNameSchema,
  dob: calendarDateSchema.nullable(),
  gender: genderSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

/**
 * `users/{uid}`. The owner writes `name`, `dob`, `gender` and `language`; the server
 * writes the rest. Either may write first, so the fields have defaults.
 */
export const userSchema = z.object({
  formatVersion: formatVersionSchema,
  uid: idSchema,
  name: z.string().default(''),
  dob: calendarDateSchema.nullable().default(null),
  gender: genderSchema.nullable().default(null),
  language: languageSchema.default('en'),
  mobile: mobileSchema.nullable().default(null),
  email: z.string().nullable().default(null),
  identityVerified: z.boolean().default(false),
  /** The match behind `identityVerified`. */
  identityCheckId: idSchema.nullable().default(null),
  identityLastDigits: z.string().nullable().default(null),
  roles: z.array(roleSchema).default([]),
  departmentIds: z.array(idSchema).default([]),
  pushToken: z.string().nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

/** Roles that the product defines. Every other role is an official's, named by workflow steps. */
export const SYSTEM_ROLES = {
  operator: 'operator',
  departmentAdmin: 'admin',
  designer: 'designer',
  tenantAdmin: 'tenantAdmin',
} as const;

/** One role in one department and office. `officeId` is null for services without offices. */
export const grantSchema = z.object({
  role: roleSchema,
  departmentId: idSchema.nullable(),
  officeId: idSchema.nullable(),
});
export type Grant = z.infer<typeof grantSchema>;

/** Firestore's limit for one `in` query. */
export const MAX_GRANT_COUNT = 30;

/** `staff/{uid}`. The lists after `grants` are derived from it for rules and queries. */
export const staffSchema = z.object({
  formatVersion: formatVersionSchema,
  uid: idSchema,
  tenantId: tenantIdSchema,
  name: z.string(),
  /** The verified e-mail address or mobile number. */
  contact: z.string(),
  grants: z.array(grantSchema).max(MAX_GRANT_COUNT),
  roles: z.array(roleSchema),
  departmentIds: z.array(idSchema),
  queueKeys: z.array(z.string()),
  officeKeys: z.array(z.string()),
  adminDepartmentIds: z.array(idSchema),
  designerDepartmentIds: z.array(idSchema),
});
export type Staff = z.infer<typeof staffSchema>;

export const staffClaimsSchema = staffSchema.pick({
  tenantId: true,
  roles: true,
  departmentIds: true,
});
export type StaffClaims = z.infer<typeof staffClaimsSchema>;

export function createStaffByContactQuery(
  tenantId: string,
  contact: string,
): QuerySpec {
  return {
    collection: 'staff',
    filters: [
      ['tenantId', '==', tenantId],
      ['contact', '==', contact],
    ],
  };
}

/** Replaces an account's grants in the caller's tenant. No grants removes it from the staff. */
export const setStaffRolesContract = defineContract({
  name: 'setStaffRoles',
  request: z.object({
    /** The account's verified e-mail address or mobile number. */
    contact: z.string().trim().min(1).max(254),
    grants: staffSchema.shape.grants,
  }),
  response: z.object({ uid: idSchema }),
});
