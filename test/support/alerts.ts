import {
  createInboxQuery,
  getSubscriptionId,
  getSubscriptionPath,
} from '@arzi/domain';

/** Newest first. `server` is a test server or `remoteCommands`. */
export function listNotifications(server, uid, audience = 'citizen') {
  return server.listDocuments(createInboxQuery(uid, audience));
}

export function createSubscription(uid, targetType, targetId, channels) {
  const target = { targetType, targetId };
  return {
    formatVersion: 1,
    id: getSubscriptionId(target),
    uid,
    ...target,
    targetName: 'Sample service',
    channels,
  };
}

export function storeSubscription(server, ...parameters) {
  const subscription = createSubscription(...parameters);
  return server.mergeDocument(
    getSubscriptionPath(subscription.uid, subscription),
    subscription,
  );
}
