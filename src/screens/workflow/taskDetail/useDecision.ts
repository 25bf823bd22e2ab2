import {
  decideApplicationContract,
  hashApprovalContent,
  needsOfficialForm,
  type FormValues,
  type OfficialAction,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import {
  useAccountStore,
  useAction,
  useDevice,
  useOutbox,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import {
  getDecisionDrafts,
  type DecisionDraft,
} from '../../../stores/decisionDrafts';
import { useESign } from '../../shared/esign/useESign';
import { needsSignature } from '../decision/actions';
import {
  useDecisionInput,
  type DecisionFields,
} from '../decision/useDecisionInput';
import { useStepForm, type Task } from '../decision/useStepForm';
import { getWording, joinDetails } from '../decision/useTaskLabels';

export interface DecisionCallbacks {
  onSendingChange(isSending: boolean): void;
  onDecided(): void;
}

/** The inputs of one task's decision, saved as they are typed, and its sending. */
export function useDecision(
  task: Task,
  draft: DecisionDraft | null,
  { onSendingChange, onDecided }: DecisionCallbacks,
) {
  const { application, serviceVersion } = task;
  const { t } = useTranslation('tasks');
  const { localize } = useFormat();
  const showToast = useToast();
  const { createId } = useDevice();
  const outbox = useOutbox();
  const { saveDraft } = useAccountStore(getDecisionDrafts);
  const { requestSignature, eSignModal } = useESign();
  const [lastAction, setLastAction] = useState<OfficialAction | null>(null);
  const input = useDecisionInput(task, draft?.comment, comment =>
    saveDraft(application, { comment, formData: form.getValues() }),
  );
  const form = useStepForm(task, draft?.formData, formData =>
    saveDraft(application, { comment: input.comment, formData }),
  );

  function signApproval(formData: FormValues) {
    const { id, revision, serviceName, number } = application;
    return requestSignature({
      contentHashes: [hashApprovalContent(id, revision, formData)],
      description: joinDetails([localize(serviceName), number]),
    });
  }

  const sending = useAction(
    async (fields: DecisionFields, formData: FormValues) => {
      const { action } = fields;
      setLastAction(action);
      const signature = needsSignature(action, serviceVersion)
        ? await signApproval(formData)
        : null;
      if (signature && signature.status !== 'signed') {
        return;
      }
      const wording = getWording(action, application);
      const { name } = application.beneficiary;
      onSendingChange(true);
      const { status } = await outbox
        .send(
          decideApplicationContract,
          {
            ...fields,
            formData,
            idempotencyKey: createId(),
            applicationId: application.id,
            expectedRevision: application.revision,
            signatureId: signature?.signatureId,
          },
          {
            label: joinDetails([t(`action.${wording}`), name]),
            groupKey: application.id,
            files: needsOfficialForm(action) ? form.listPendingFiles() : [],
          },
        )
        .finally(() => onSendingChange(false));
      if (status === 'sent') {
        showToast(`${t(`history.${wording}`)}: ${name}`);
      } else {
        showToast(`${t('queued.title')}: ${name}`, 'info');
      }
      onDecided();
    },
  );

  return {
    form,
    input,
    eSignModal,
    error: sending.error,
    busyAction: sending.isBusy ? lastAction : null,
    /** Returns false, after showing the errors, when an input is not valid. */
    sendDecision(action: OfficialAction): boolean {
      const fields = input.validateInput(action);
      const formData = needsOfficialForm(action)
        ? form.validateFields()?.normalizedValues
        : {};
      if (!fields || !formData) {
        return false;
      }
      void sending.run(fields, formData);
      return true;
    },
  };
}
