import {
  FORMAT_VERSION,
  formValuesSchema,
  formatVersionSchema,
  type Application,
} from '@arzi/domain';
import { z } from 'zod';
import { defineAccountStore } from './accountScope';

const decisionDraftSchema = z.object({
  formatVersion: formatVersionSchema,
  stepId: z.string().nullable(),
  comment: z.string(),
  /** As typed. */
  formData: formValuesSchema,
});

export type DecisionDraft = Pick<
  z.infer<typeof decisionDraftSchema>,
  'comment' | 'formData'
>;
type TaskKey = Pick<Application, 'id' | 'currentStepId'>;

const getStorageKey = (applicationId: string) => `decision/${applicationId}`;

/** What an official has typed for a task, kept on the phone until the server accepts the decision. */
export const getDecisionDrafts = defineAccountStore(
  ({ storage, dependencies }) => {
    function reportError(error: unknown) {
      dependencies.crashReporter.record(error, { source: 'storage' });
      return undefined;
    }

    return {
      /** Resolves to null when nothing was typed on the task's current step. */
      async readDraft(task: TaskKey): Promise<DecisionDraft | null> {
        const draft = await storage
          .read(getStorageKey(task.id), decisionDraftSchema)
          .catch(reportError);
        return draft?.stepId === task.currentStepId ? draft : null;
      },
      saveDraft(task: TaskKey, draft: DecisionDraft): void {
        storage
          .write(getStorageKey(task.id), {
            ...draft,
            formatVersion: FORMAT_VERSION,
            stepId: task.currentStepId,
          })
          .catch(reportError);
      },
      removeDraft: (applicationId: string) =>
        storage.remove(getStorageKey(applicationId)),
    };
  },
);
