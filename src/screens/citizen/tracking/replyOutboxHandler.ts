import { replyToQueryContract } from '@arzi/domain';
import { removeSavedInput } from '../../../hooks/useSavedInput';
import { defineOutboxHandler } from '../../../stores/outbox/outboxHandler';
import { removeAttachedFiles } from '../../../stores/removeAttachedFiles';

/** Each question has its own revision, so a later one starts with empty input. */
export function getReplyInputKey(applicationId: string, revision: number) {
  return `reply/${applicationId}/${revision}`;
}

export const replyOutboxHandler = defineOutboxHandler(replyToQueryContract, {
  async onCompleted(
    { applicationId, expectedRevision, values },
    _response,
    scope,
  ) {
    await removeSavedInput(
      scope,
      getReplyInputKey(applicationId, expectedRevision),
    );
    await removeAttachedFiles(scope, values);
  },
  onOpen: ({ applicationId }, navigation) =>
    navigation.navigate('Reply', { applicationId }),
});
