import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../common/calendar';
import { languageSchema, localizedTextSchema } from '../common/language';
import {
  FORMAT_VERSION,
  formatVersionSchema,
  idSchema,
  paiseSchema,
  slugSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';

const MODES = ['online', 'kiosk', 'office'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

const CATEGORIES = ['statutory', 'regulatory', 'utility'] as const;
export const TINTS = ['amber', 'red', 'blue', 'green', 'purple'] as const;

/** Ionicons names that a department or a service may use. */
export const ICON_NAMES = [
  'document-text',
  'business',
  'medkit',
  'water',
  'storefront',
  'flame',
  'leaf',
  'wallet',
  'home',
  'happy',
  'flower',
  'people',
  'accessibility',
  'school',
  'car',
  'flash',
  'ticket',
  'ribbon',
  'construct',
  'map',
] as const;
const iconSchema = z.enum(ICON_NAMES).default('document-text');

/** Lower-case letters only, so that `<tenantId>-<slug>` ids are unambiguous. */
export const tenantIdSchema = z.string().regex(/^[a-z]{2,8}$/);
export const roleSchema = z.string().regex(/^[A-Za-z][A-Za-z0-9_-]{0,39}$/);

export const gatewaySchema = z.object({
  id: slugSchema,
  kind: z.enum(['card', 'netBanking', 'treasury']),
  name: localizedTextSchema,
});
export type Gateway = z.infer<typeof gatewaySchema>;

/** `tenants/{id}` */
export const tenantSchema = z.object({
  formatVersion: formatVersionSchema.default(FORMAT_VERSION),
  id: tenantIdSchema,
  /** The prefix of application numbers. */
  code: z.string().regex(/^[A-Z]{2,8}$/),
  kind: z.enum(['state', 'central']),
  name: z.string().min(1).max(120),
  localizedName: localizedTextSchema.default({}),
  /** The heading of issued documents, such as "Government of Maharashtra". */
  authorityName: localizedTextSchema,
  languages: z.array(languageSchema).min(1),
  /** Where the `web` function is served, with no trailing slash. */
  baseUrl: z
    .url({ protocol: /^https?$/ })
    .max(120)
    .refine(url => !url.endsWith('/'), 'baseUrl must not end with "/"'),
  timeZone: z.string().max(60).default(DEFAULT_TIME_ZONE),
  roleNames: z.record(roleSchema, localizedTextSchema).default({}),
  gateways: z.array(gatewaySchema).max(10).default([]),
  /** Base64url Ed25519 public keys by key id. A rotated key stays listed. */
  qrPublicKeys: z.record(z.string(), z.string()).default({}),
  activeServiceCount: z.int().nonnegative().default(0),
});
export type Tenant = z.infer<typeof tenantSchema>;

const tenantMemberShape = {
  formatVersion: formatVersionSchema.default(FORMAT_VERSION),
  /** `<tenantId>-<slug>` */
  id: idSchema,
  tenantId: tenantIdSchema,
  slug: slugSchema,
  name: localizedTextSchema,
};

/** `departments/{id}` */
export const departmentSchema = z.object({
  ...tenantMemberShape,
  shortName: localizedTextSchema.optional(),
  icon: iconSchema,
  tint: z.enum(TINTS).default('amber'),
});
export type Department = z.infer<typeof departmentSchema>;

/** `offices/{id}` */
export const officeSchema = z.object({
  ...tenantMemberShape,
  address: localizedTextSchema.optional(),
});
export type Office = z.infer<typeof officeSchema>;

/** `services/{id}`. `feePaise`, `hasVariableFee` and `slaDays` summarise the current version. */
export const serviceSchema = z.object({
  ...tenantMemberShape,
  departmentId: idSchema,
  description: localizedTextSchema.optional(),
  icon: iconSchema,
  category: z.enum(CATEGORIES),
  modes: z.array(modeSchema).min(1).max(MODES.length),
  currentVersion: z.int().positive(),
  active: z.boolean(),
  feePaise: paiseSchema,
  hasVariableFee: z.boolean(),
  slaDays: z.int().nonnegative(),
});
export type Service = z.infer<typeof serviceSchema>;

/** `endpoints/{id}`: an HTTPS address that web-service steps may call. */
export const endpointSchema = z.object({
  ...tenantMemberShape,
  url: z.url({ protocol: /^https$/ }).max(500),
});
export type Endpoint = z.infer<typeof endpointSchema>;

export function getTenantMemberId(tenantId: string, slug: string): string {
  return `${tenantId}-${slug}`;
}

export function getServiceVersionPath(
  serviceId: string,
  version: number,
): string {
  return `services/${serviceId}/versions/${version}`;
}

export function createTenantsQuery(): QuerySpec {
  return { collection: 'tenants' };
}

export function createTenantMembersQuery(
  collection: 'departments' | 'offices' | 'services' | 'endpoints' | 'staff',
  tenantId: string,
): QuerySpec {
  return { collection, filters: [['tenantId', '==', tenantId]] };
}

/** Opens the service in the citizen app. */
export function getServiceAppLink(serviceId: string): string {
  return `arzi://services/${serviceId}`;
}
