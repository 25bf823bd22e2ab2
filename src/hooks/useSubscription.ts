import {
  CHANNELS,
  FORMAT_VERSION,
  getSubscriptionId,
  getSubscriptionPath,
  listSubscribedChannels,
  subscriptionSchema,
  type Channel,
  type Subscription,
} from '@arzi/domain';
import { useState } from 'react';
import { useServices } from './useAppCore';
import { useErrorMessage } from './useErrorMessage';
import { useLiveDocument } from './useLiveDocument';
import { useSession } from './useSession';

export type AlertTarget = Pick<
  Subscription,
  'targetType' | 'targetId' | 'targetName'
>;

/** A change shows at once, and is undone with `errorMessage` if the server refuses it. */
export function useSubscription(target: AlertTarget) {
  const { uid } = useSession();
  const { database } = useServices();
  const getErrorMessage = useErrorMessage();
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  const path = getSubscriptionPath(uid, target);
  const resource = useLiveDocument(path, subscriptionSchema);
  const channels = listSubscribedChannels(target.targetType, resource.data);

  function saveChannels(nextChannels: Channel[]) {
    if (nextChannels.length === 0 && target.targetType === 'service') {
      return database.deleteDocument(path);
    }
    const subscription: Subscription = {
      ...target,
      formatVersion: FORMAT_VERSION,
      id: getSubscriptionId(target),
      uid,
      channels: nextChannels,
    };
    return database.mergeDocument(path, subscription);
  }

  function setChannel(changedChannel: Channel, isOn: boolean) {
    setSaveErrorMessage(undefined);
    saveChannels(
      CHANNELS.filter(channel =>
        channel === changedChannel ? isOn : channels.includes(channel),
      ),
    ).catch(error => setSaveErrorMessage(getErrorMessage(error)));
  }

  return {
    channels,
    setChannel,
    isLoaded: resource.data !== undefined,
    errorMessage: saveErrorMessage ?? resource.errorMessage,
  };
}
