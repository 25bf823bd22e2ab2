import {
  hashContent,
  submitApplicationContract,
  type FormEvaluation,
  type SubmitRefusal,
} from '@arzi/domain';
import { useState } from 'react';
import { useOutboxItems } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';

/** The server's refusals of these answers, oldest first, starting with that of a queued submit. */
export function useRefusals(draftId: string, evaluation: FormEvaluation) {
  const { updateDraft } = useDraftStore();
  const [outboxItem] = useOutboxItems(draftId);
  const [refusals, setRefusals] = useState<SubmitRefusal[]>(() => {
    if (!outboxItem?.refusal) {
      return [];
    }
    const { values } = submitApplicationContract.request.parse(
      outboxItem.request,
    );
    const isCurrent =
      hashContent(values) === hashContent(evaluation.normalizedValues);
    return isCurrent ? [outboxItem.refusal] : [];
  });

  function addRefusal(refusal: SubmitRefusal) {
    setRefusals(earlierRefusals => [...earlierRefusals, refusal]);
    if (refusal.code === 'identity-required') {
      updateDraft(draftId, { identity: null });
    } else if (refusal.code === 'signature-required') {
      updateDraft(draftId, { signature: null });
    }
  }

  return { refusals, addRefusal };
}
