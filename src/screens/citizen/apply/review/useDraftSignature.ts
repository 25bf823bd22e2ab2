import { hashFormContent, type FormEvaluation } from '@arzi/domain';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { useFormat } from '../../../../i18n';
import { useESign } from '../../../shared/esign/useESign';
import type { LoadedDraft } from '../DraftLoader';

/** A stored signature counts only while it covers the current answers. */
export function useDraftSignature(
  { draft, service }: LoadedDraft,
  { normalizedValues }: FormEvaluation,
) {
  const { localize } = useFormat();
  const { updateDraft } = useDraftStore();
  const { requestSignature, isSigning, eSignModal } = useESign();
  const contentHash = hashFormContent(
    draft.serviceId,
    draft.version,
    normalizedValues,
  );

  async function signDraft() {
    const result = await requestSignature({
      contentHashes: [contentHash],
      description: localize(service.name),
      signerName: draft.walkIn?.name,
    });
    if (result.status === 'signed') {
      const { signatureId, signedAt } = result;
      updateDraft(draft.id, {
        signature: { signatureId, signedAt, contentHash },
      });
    }
  }

  const isCurrent = draft.signature?.contentHash === contentHash;
  const signature = isCurrent ? draft.signature : null;
  return { signature, signDraft, isSigning, eSignModal };
}
