import { z } from 'zod';

/** The version of every stored record that this release writes. */
export const FORMAT_VERSION = 1;
export const formatVersionSchema = z.literal(FORMAT_VERSION);

/** A Firestore document id that cannot escape its collection. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
export const slugSchema = z
  .string()
  .regex(/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/)
  .max(32);
export const idempotencyKeySchema = idSchema.min(8);
/** An ISO 8601 instant in UTC. Stored as a string, which sorts chronologically. */
export const instantSchema = z.iso.datetime();
/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();
export const paiseSchema = z.int().nonnegative();
/** An Indian mobile number in E.164. */
export const mobileSchema = z.string().regex(/^\+91[6-9]\d{9}$/);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const MAX_NAME_LENGTH = 120;
export const personNameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1)
  .max(MAX_NAME_LENGTH);
export const MAX_COMMENT_LENGTH = 2000;
export const commentSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .max(MAX_COMMENT_LENGTH);

export const GENDERS = ['female', 'male', 'transgender'] as const;
export const genderSchema = z.enum(GENDERS);
export type Gender = z.infer<typeof genderSchema>;

/** Field values by field key. `evaluateForm` decides what is valid. */
export const formValuesSchema = z.record(z.string(), z.unknown());
export type FormValues = z.infer<typeof formValuesSchema>;
