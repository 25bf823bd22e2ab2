import { act, screen, waitFor } from '@testing-library/react-native';
import { listNotifications } from '../support/alerts';
import { createFakeDevice } from '../support/device/createFakeDevice';
import { press, remoteCommands, resetServer, startApp } from './support';
import { waitForPushToken, waitForShownNotification } from './support/push';

beforeEach(resetServer);

const submitBirth = childName =>
  remoteCommands.createApplication({
    serviceId: 'mh-birth',
    values: { childName },
  });

async function startWithPush(login, variant = 'citizen') {
  const app = await startApp({ login, variant });
  await waitForPushToken(login);
  return app;
}

it('says "No alerts" in an empty inbox', async () => {
  await startApp({ login: 'citizen' });
  await press('Alerts', 'tab');

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

it('names the child in each row of a parent with two applications', async () => {
  await submitBirth('Aarav Kulkarni');
  await submitBirth('Ira Kulkarni');
  await startApp({ login: 'citizen' });
  await press('Alerts', 'tab');

  expect(
    await screen.findByText('Birth certificate for Aarav Kulkarni'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('Birth certificate for Ira Kulkarni'),
  ).toBeOnTheScreen();
});

it('counts unread alerts on the tab until they are marked read', async () => {
  await submitBirth('Aarav Kulkarni');
  await startApp({ login: 'citizen' });
  await screen.findByRole('tab', { name: 'Alerts', value: { text: '1' } });
  await press('Alerts', 'tab');
  await press('Mark all as read');

  await waitFor(() =>
    expect(
      screen.getByRole('tab', { name: 'Alerts' }),
    ).not.toHaveAccessibilityValue({ text: '1' }),
  );
});

it('acknowledges a push that it has shown', async () => {
  const app = await startWithPush('citizen');
  await submitBirth('Aarav Kulkarni');
  await waitForShownNotification(app, 'Application received');

  await waitFor(async () =>
    expect(await listNotifications(remoteCommands, 'citizen')).toMatchObject([
      { acknowledged: true },
    ]),
  );
});

it("opens the task from an official's push", async () => {
  const app = await startWithPush('mh-registrar', 'workflow');
  await submitBirth('Aarav Kulkarni');
  const { id } = await waitForShownNotification(app, 'New task');
  act(() => app.device.controls.pressNotification(id));

  await waitFor(() =>
    expect(
      screen.getByRole('heading', { name: 'Aarav Kulkarni' }),
    ).toBeOnTheScreen(),
  );
});

it('clears the push token when the phone denies notifications', async () => {
  await remoteCommands.mergeDocument('users/citizen', { pushToken: 'earlier' });
  const device = createFakeDevice();
  device.controls.setNotificationPermission('denied');
  await startApp({ login: 'citizen', device });

  await waitFor(async () =>
    expect(
      (await remoteCommands.readDocument('users/citizen')).pushToken,
    ).toBeNull(),
  );
});

it("subscribes to a service's alerts from its bell", async () => {
  await startApp({ login: 'citizen' });
  await press(/Birth certificate/);
  await press('Get alerts');
  await press('E-mail', 'switch');

  await waitFor(async () =>
    expect(
      await remoteCommands.readDocument(
        'users/citizen/subscriptions/service_mh-birth',
      ),
    ).toMatchObject({ channels: ['email'] }),
  );
});

describe('on a shared phone', () => {
  it('empties the notification tray at sign-out', async () => {
    const app = await startWithPush('citizen');
    await submitBirth('Aarav Kulkarni');
    await waitForShownNotification(app, 'Application received');
    await press('Profile', 'tab');
    await press('Sign out');
    await press('Yes, sign out');

    await waitFor(() =>
      expect(app.device.controls.shownNotifications).toEqual([]),
    );
  });

  it('shows no push that is addressed to the previous account', async () => {
    const { device, dependencies } = await startWithPush('citizen2');
    const message = {
      audience: 'citizen',
      body: '',
      link: { type: 'service', id: 'mh-birth' },
    };
    dependencies.push.emitMessage({
      ...message,
      id: 'alert1',
      uid: 'citizen',
      title: 'For Asha',
    });
    dependencies.push.emitMessage({
      ...message,
      id: 'alert2',
      uid: 'citizen2',
      title: 'For Ramesh',
    });

    expect(device.controls.shownNotifications).toMatchObject([
      { title: 'For Ramesh' },
    ]);
  });
});
