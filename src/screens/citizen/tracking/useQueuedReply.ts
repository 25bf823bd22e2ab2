import { replyToQueryContract } from '@arzi/domain';
import { useOutboxItems } from '../../../hooks';

/** The application's reply, while it is in the outbox. */
export function useQueuedReply(applicationId: string) {
  return useOutboxItems(applicationId).find(
    item => item.contractName === replyToQueryContract.name,
  );
}
