import {
  PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS,
  getNotificationPath,
} from '@arzi/domain';
import { listNotifications, storeSubscription } from '../support/alerts';
import { createCitizen } from '../support/createCitizen';
import { createTestServer } from '../support/createTestServer';

const HOUR_MS = 60 * 60_000;
const withPush = { pushToken: 'token' };

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterEach(async () => {
  jest.restoreAllMocks();
  await server.firestore.doc('devState/outages').delete();
});
afterAll(() => server.stop());

/** Submits one application for a new account, which causes one notification. */
async function sendAlert(profileOverrides = {}, channels = null) {
  const login = await createCitizen(server, profileOverrides);
  const { uid } = login;
  const { id } = await server.createApplication({ serviceId: 'mh-birth', uid });
  if (channels) {
    await storeSubscription(server, uid, 'application', id, channels);
  }
  await server.runJobs();
  return {
    ...login,
    applicationId: id,
    readNotification: async () => (await listNotifications(server, uid))[0],
    listProviders: async () =>
      (await server.listMessages())
        .filter(({ recipient }) =>
          [uid, login.mobile, login.email].includes(recipient),
        )
        .map(({ provider }) => provider)
        .sort(),
  };
}

async function runJobsAfter(durationMs) {
  server.advanceTime(durationMs);
  await server.runJobs();
}

test('a push waits two minutes for its acknowledgement', async () => {
  const alert = await sendAlert(withPush);
  await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS - 1);

  expect(await alert.listProviders()).toEqual(['push']);
});

test('an unacknowledged push falls back to SMS', async () => {
  const alert = await sendAlert(withPush);
  await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(await alert.listProviders()).toEqual(['push', 'sms']);
});

test('an expired push is no longer offered to the app', async () => {
  const alert = await sendAlert(withPush);
  await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect((await alert.readNotification()).isPushOffered).toBe(false);
});

test.each(['acknowledged', 'read'])(
  'a push that is %s needs no fallback',
  async flag => {
    const alert = await sendAlert(withPush);
    await server.mergeDocument(
      getNotificationPath(await alert.readNotification()),
      { [flag]: true },
    );
    await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(await alert.listProviders()).toEqual(['push']);
  },
);

test('a denied push falls back at once', async () => {
  const alert = await sendAlert({ pushToken: null });

  expect(await alert.listProviders()).toEqual(['sms']);
});

test('a failed push falls back at once, and only once', async () => {
  await server.setOutage('push', true);
  const alert = await sendAlert(withPush);
  expect(await alert.listProviders()).toEqual(['sms']);

  await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);
  expect(await alert.listProviders()).toEqual(['sms']);
});

test('an account with no mobile number falls back to e-mail', async () => {
  const alert = await sendAlert({ mobile: null });

  expect(await alert.listProviders()).toEqual(['email']);
});

test('an SMS is retried twice, then marked failed', async () => {
  await server.setOutage('sms', true);
  const sendSms = jest.spyOn(server.providers.sms, 'send');
  const alert = await sendAlert({ email: null });
  for (let index = 0; index < 4; index += 1) {
    await runJobsAfter(HOUR_MS);
  }

  expect(
    sendSms.mock.calls.filter(([mobile]) => mobile === alert.mobile),
  ).toHaveLength(3);
  expect((await alert.readNotification()).deliveries).toEqual({
    sms: 'failed',
  });
});

test('e-mail takes over from an SMS that has failed', async () => {
  await server.setOutage('sms', true);
  const alert = await sendAlert();
  await runJobsAfter(HOUR_MS);
  await runJobsAfter(HOUR_MS);

  expect((await alert.readNotification()).deliveries).toEqual({
    sms: 'failed',
    email: 'sent',
  });
});

test('each chosen channel carries the alert once', async () => {
  const alert = await sendAlert(withPush, ['push', 'sms', 'email']);
  await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(await alert.listProviders()).toEqual(['email', 'push', 'sms']);
});

test('with every channel off, the alert reaches only the inbox', async () => {
  const alert = await sendAlert(withPush, []);
  await runJobsAfter(PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect((await alert.readNotification()).kind).toBe('submitted');
  expect(await alert.listProviders()).toEqual([]);
});

test('a job that runs again adds no notification and no push', async () => {
  const sendPush = jest.spyOn(server.providers.push, 'send');
  const { uid, applicationId } = await sendAlert(withPush);
  await server.firestore
    .doc(`jobs/alertApplicant_${applicationId}_1_submitted`)
    .update({ status: 'pending', attempts: 0 });
  await runJobsAfter(HOUR_MS);

  expect(await listNotifications(server, uid)).toHaveLength(1);
  expect(
    sendPush.mock.calls.filter(([recipient]) => recipient === uid),
  ).toHaveLength(1);
});

test('a deleted account gets no notification', async () => {
  const { uid } = await createCitizen(server);
  await server.createApplication({ serviceId: 'mh-birth', uid });
  await server.firestore.doc(`users/${uid}`).delete();
  await server.runJobs();

  expect(await listNotifications(server, uid)).toEqual([]);
});
