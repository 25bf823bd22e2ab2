import type { Feature } from '../core/feature';
import { sendToAssessment } from './sendToAssessment';
import { submitFeedback } from './submitFeedback';

export const feedbackFeature: Feature = {
  callables: [submitFeedback],
  jobHandlers: [sendToAssessment],
};
