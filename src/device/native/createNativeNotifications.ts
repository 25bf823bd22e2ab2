import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotifications,
  PermissionStatus,
} from '../types';

type PressData = LocalNotification['data'];

const CHANNEL_ID = 'updates';

function toPermissionStatus(settings: NotificationSettings): PermissionStatus {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

async function showNotification(notification: LocalNotification) {
  const { id, title, body, data, channelName } = notification;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title: escapeForPlatform(title),
    body: escapeForPlatform(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeForPlatform(body) },
    },
  });
}

/** Notifee renders the title and body as HTML on Android. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Call at the entry point's top level: it registers the background handler. */
export function createNativeNotifications(): LocalNotifications {
  const listeners = new Set<(data: PressData) => void>();
  let undeliveredPress: PressData | null = null;

  function reportPress(notification: Notification) {
    // `showNotification` stores only strings.
    const data = (notification.data ?? {}) as PressData;
    undeliveredPress = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that started the process as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => {
      if (initial) {
        reportPress(initial.notification);
      }
    });
  }

  return {
    getPermission: async () =>
      toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermissionStatus(await notifee.requestPermission()),
    showNotification,
    subscribeToPress(listener) {
      listeners.add(listener);
      if (undeliveredPress) {
        listener(undeliveredPress);
        undeliveredPress = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
