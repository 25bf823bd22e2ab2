import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeNotifications } from './createNativeNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notification = {
  id: '1',
  title: 'Title',
  body: 'Body',
  channelName: 'Updates',
  data: { applicationId: 'a1' },
};

function emitEvent(registerHandler, type) {
  return registerHandler.mock.lastCall[0]({ type, detail: { notification } });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the authorisation %s to %s', async (statusName, expectedStatus) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNativeNotifications().requestPermission()).toBe(
    expectedStatus,
  );
});

test('reports the data of a pressed notification', async () => {
  const listener = jest.fn();
  createNativeNotifications().subscribeToPress(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener).toHaveBeenCalledWith(notification.data);
});

test('ignores a dismissed notification', async () => {
  const listener = jest.fn();
  createNativeNotifications().subscribeToPress(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers an earlier press once, to the first listener', async () => {
  const listener = jest.fn();
  const notifications = createNativeNotifications();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  notifications.subscribeToPress(listener)();
  notifications.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the press that started the app on Android', async () => {
  const listener = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({ notification });

  createNativeNotifications().subscribeToPress(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(notification.data));
});

test('keeps markup as text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);

  await createNativeNotifications().showNotification({
    ...notification,
    body: '<b>R & D',
  });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    '&lt;b>R &amp; D',
  );
});
