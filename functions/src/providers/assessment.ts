import { instantSchema, languageSchema, ratingSchema } from '@arzi/domain';
import { z } from 'zod';
import { callConnector, type ConnectorSettings } from './connector';

const sendFeedbackOperation = {
  name: 'assessment/feedback',
  request: z.object({
    tenantId: z.string(),
    departmentId: z.string(),
    officeId: z.string().nullable(),
    serviceId: z.string(),
    applicationNumber: z.string(),
    rating: ratingSchema,
    comment: z.string(),
    language: languageSchema,
    at: instantSchema,
  }),
  response: z.object({ accepted: z.literal(true) }),
};

/** The rapid citizen-feedback assessment system. */
export interface AssessmentSystem {
  /** Throws `provider-unavailable`. A retry passes the same `idempotencyKey`. */
  sendFeedback(
    feedback: z.infer<typeof sendFeedbackOperation.request>,
    idempotencyKey: string,
  ): Promise<void>;
}

export function createAssessmentSystem(
  settings: ConnectorSettings | undefined,
): AssessmentSystem {
  return {
    async sendFeedback(feedback, idempotencyKey) {
      await callConnector(
        settings,
        sendFeedbackOperation,
        feedback,
        idempotencyKey,
      );
    },
  };
}
