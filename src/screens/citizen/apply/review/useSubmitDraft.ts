import {
  ArziError,
  submitApplicationContract,
  type FormEvaluation,
  type Mode,
  type SubmitRefusal,
} from '@arzi/domain';
import {
  useAccountStore,
  useAction,
  useAppNavigation,
  useOutbox,
  usePreferences,
} from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import { getUploadStore } from '../../../../stores/uploadStore';
import type { LoadedDraft } from '../DraftLoader';
import { resetToResult } from './resetToResult';

interface Submission {
  evaluation: FormEvaluation;
  deliveryMode: Mode | undefined;
  identityCheckId: string | undefined;
  signatureId: string | undefined;
}

/** `DraftLoader` opens the acknowledgement once the server has accepted the draft. */
export function useSubmitDraft(
  { draft, service }: LoadedDraft,
  onRefused: (refusal: SubmitRefusal) => void,
) {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { language } = usePreferences();
  const { localize } = useFormat();
  const { listPendingFiles } = useAccountStore(getUploadStore);

  function sendRequest({ evaluation, ...choices }: Submission) {
    return outbox.send(
      submitApplicationContract,
      {
        ...choices,
        idempotencyKey: draft.id,
        serviceId: draft.serviceId,
        version: draft.version,
        values: evaluation.normalizedValues,
        expectedFeePaise: evaluation.feePaise,
        expectedHiddenKeys: evaluation.hiddenKeys,
        language,
        mode: draft.mode,
        walkIn: draft.walkIn,
        eligibilityAnswers: draft.eligibilityAnswers,
      },
      {
        label: localize(service.name),
        groupKey: draft.id,
        files: listPendingFiles(evaluation.annexures),
      },
    );
  }

  return useAction(async (submission: Submission) => {
    try {
      const result = await sendRequest(submission);
      if (result.status === 'queued' && navigation.isFocused()) {
        resetToResult(navigation, 'SubmitQueued', { draftId: draft.id });
      }
    } catch (error) {
      onRefused(
        error instanceof ArziError ? error : { code: 'internal', details: {} },
      );
      throw error;
    }
  });
}
