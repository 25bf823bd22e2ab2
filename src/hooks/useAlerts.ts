import {
  createUnreadQuery,
  getNotificationPath,
  notificationSchema,
  type AlertLink,
  type AlertNotification,
  type Audience,
} from '@arzi/domain';
import { useToast } from '../components';
import { useServices } from './useAppCore';
import { useAppNavigation } from './useAppNavigation';
import { useErrorMessage } from './useErrorMessage';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

const MAX_BADGE_COUNT = 99;

type NotificationKey = Pick<AlertNotification, 'uid' | 'id'>;

/** The value for `tabBarBadge`: undefined when everything is read. */
export function useUnreadBadge(audience: Audience): string | undefined {
  const { uid } = useSession();
  const unread = useLiveQuery(
    createUnreadQuery(uid, audience),
    notificationSchema,
    { pageSize: MAX_BADGE_COUNT + 1 },
  );
  if (unread.hasMore) {
    return `${MAX_BADGE_COUNT}+`;
  }
  return unread.data?.length ? String(unread.data.length) : undefined;
}

export function useAlertActions() {
  const { uid } = useSession();
  const { database } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown) {
    showToast(getErrorMessage(error), 'error');
  }

  function markRead(key: NotificationKey) {
    return database.mergeDocument(getNotificationPath(key), { read: true });
  }

  function openLink(link: AlertLink) {
    switch (link.type) {
      case 'application':
        return navigation.navigate('Tracker', { applicationId: link.id });
      case 'service':
        return navigation.navigate('ServiceDetail', { serviceId: link.id });
      case 'task':
        return navigation.navigate('TaskDetail', { applicationId: link.id });
      case 'queue':
        return navigation.navigate('Home', { screen: 'Tasks' }, { pop: true });
    }
  }

  return {
    openAlert(alert: NotificationKey & { link: AlertLink }) {
      markRead(alert).catch(showError);
      openLink(alert.link);
    },
    markAllRead(audience: Audience) {
      database
        .getDocuments(createUnreadQuery(uid, audience), notificationSchema)
        .then(notifications => Promise.all(notifications.map(markRead)))
        .catch(showError);
    },
  };
}
