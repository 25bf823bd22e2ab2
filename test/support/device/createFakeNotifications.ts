import type {
  LocalNotification,
  LocalNotifications,
  PermissionStatus,
} from '../../../src/device/types';
import { createEmitter } from './createEmitter';

export function createFakeNotifications() {
  const shownNotifications: LocalNotification[] = [];
  const presses = createEmitter<LocalNotification['data']>();
  let permission: PermissionStatus = 'granted';

  const notifications: LocalNotifications = {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async showNotification(notification) {
      if (permission === 'granted') {
        shownNotifications.push(notification);
      }
    },
    subscribeToPress: presses.subscribe,
    async cancelAllNotifications() {
      shownNotifications.length = 0;
    },
  };
  const controls = {
    shownNotifications,
    setNotificationPermission(status: PermissionStatus) {
      permission = status;
    },
    pressNotification(id: string) {
      const notification = shownNotifications.find(shown => shown.id === id);
      if (!notification) {
        throw new Error(`notification ${id} is not shown`);
      }
      presses.emit(notification.data);
    },
  };

  return { notifications, controls };
}
