import { z } from 'zod';
import type { ErrorCode } from '../common/errors';
import { paiseSchema } from '../common/primitives';
import type { FormEvaluation } from '../forms/evaluateForm';
import type { FieldError } from '../forms/fieldError';
import { feeLineSchema } from '../model/application';
import { listAttachedFiles } from './draft';

export interface SubmitRefusal {
  code: ErrorCode;
  details: Record<string, unknown>;
}

const detailsSchema = z.object({
  errorsByKey: z.record(z.string(), z.custom<FieldError>()).default({}),
  fieldKeys: z.array(z.string()).default([]),
  fileIds: z.array(z.string()).default([]),
  feePaise: paiseSchema.optional(),
  feeLines: z.array(feeLineSchema).optional(),
});

/** The errors that the server's refusal puts on fields. */
export function getRefusalErrors(
  { normalizedValues }: FormEvaluation,
  refusal: SubmitRefusal,
): Record<string, FieldError> {
  const { errorsByKey, fileIds } = detailsSchema.parse(refusal.details);
  for (const [key, value] of Object.entries(normalizedValues)) {
    if (listAttachedFiles({ value }).some(({ id }) => fileIds.includes(id))) {
      errorsByKey[key] = { code: 'invalid-file' };
    }
  }
  return errorsByKey;
}

/** The top-level keys of the fields that the refusal concerns. */
export function listRefusedKeys(
  evaluation: FormEvaluation,
  refusal: SubmitRefusal,
): string[] {
  const paths = Object.keys(getRefusalErrors(evaluation, refusal));
  return [
    ...detailsSchema.parse(refusal.details).fieldKeys,
    ...paths.map(path => path.replace(/\..*/, '')),
  ];
}

/** Takes over the server's fee and hidden fields, so that the next submit agrees with it. */
export function applyRefusal(
  evaluation: FormEvaluation,
  refusal: SubmitRefusal,
): FormEvaluation {
  const { fieldKeys, feePaise, feeLines } = detailsSchema.parse(
    refusal.details,
  );
  const hiddenKeys = [...evaluation.hiddenKeys, ...fieldKeys].filter(
    key => evaluation.hiddenKeys.includes(key) !== fieldKeys.includes(key),
  );
  const normalizedValues = Object.fromEntries(
    Object.entries(evaluation.normalizedValues).filter(
      ([key]) => !hiddenKeys.includes(key),
    ),
  );
  return {
    ...evaluation,
    hiddenKeys,
    normalizedValues,
    annexures: listAttachedFiles(normalizedValues),
    feePaise: feePaise ?? evaluation.feePaise,
    feeLines: feeLines ?? evaluation.feeLines,
  };
}
