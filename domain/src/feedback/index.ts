import { z } from 'zod';
import { defineContract } from '../common/contract';
import {
  commentSchema,
  formatVersionSchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type { Application } from '../model/application';
import { tenantIdSchema } from '../model/catalogue';

export const ratingSchema = z.int().min(1).max(5);

/** `feedback/{applicationId}` */
export const feedbackSchema = z.object({
  formatVersion: formatVersionSchema,
  applicationId: idSchema,
  tenantId: tenantIdSchema,
  departmentId: idSchema,
  officeId: idSchema.nullable(),
  serviceId: idSchema,
  rating: ratingSchema,
  comment: z.string(),
  sentToAssessment: z.boolean(),
  at: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** A repeat of the same request succeeds; different feedback is refused with `already-exists`. */
export const submitFeedbackContract = defineContract({
  name: 'submitFeedback',
  request: z.object({
    applicationId: idSchema,
    rating: ratingSchema,
    comment: commentSchema.default(''),
  }),
  response: z.object({ feedback: feedbackSchema }),
});

export function getFeedbackPath(applicationId: string): string {
  return `feedback/${applicationId}`;
}

/** Whether the office has decided the application. An appeal is not rated. */
export function acceptsFeedback({ kind, decision }: Application): boolean {
  return (
    kind === 'service' && decision !== null && decision.outcome !== 'withdrawn'
  );
}
