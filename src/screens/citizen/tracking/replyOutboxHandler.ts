import { replyToQueryContract } from '@arzi/domain';
import { removeSavedInput } from '../../../hooks/useSavedInput';
import { defineOutboxHandler } from '../../../stores/outbox/outboxHandler';

/** Each question has its own revision, so a later one starts with empty input. */
export function getReplyInputKey(applicationId: string, revision: number) {
  return `reply/${applicationId}/${revision}`;
}

export const replyOutboxHandler = defineOutboxHandler(replyToQueryContract, {
  onCompleted: ({ applicationId, expectedRevision }, _response, scope) =>
    removeSavedInput(scope, getReplyInputKey(applicationId, expectedRevision)),
  onOpen: ({ applicationId }, navigation) =>
    navigation.navigate('Reply', { applicationId }),
});
