import { waitFor } from '@testing-library/react-native';
import { remoteCommands } from '../../../dev/commands/remoteCommands';

/** Until the running app has registered, the server treats push as denied. */
export function waitForPushToken(uid) {
  return waitFor(
    async () =>
      expect(
        (await remoteCommands.readDocument(`users/${uid}`)).pushToken,
      ).toEqual(expect.any(String)),
    { interval: 300 },
  );
}

export function waitForShownNotification(app, title) {
  return waitFor(() => {
    const notification = app.device.controls.shownNotifications.find(
      shown => shown.title === title,
    );
    expect(notification).toBeDefined();
    return notification;
  });
}
