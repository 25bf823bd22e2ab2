import { withdrawApplicationContract } from '@arzi/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { getLogin } from '../../dev/seed/logins';
import {
  dropNextResponse,
  press,
  remoteCommands,
  resetServer,
  startApp,
} from './support';
import { enterOtp, requestOtp } from './support/signIn';

let application;
beforeEach(async () => {
  await resetServer();
  application = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
  });
});

function getApplicationText() {
  return new RegExp(application.beneficiary.name);
}

async function startWithCachedLists() {
  const app = await startApp({ login: 'citizen' });
  await screen.findByText('Birth certificate');
  await press('Applications', 'tab');
  await screen.findByText(getApplicationText());
  return app;
}

/** Leaves the app offline, with a withdrawal that an earlier run had queued. */
async function startWithQueuedWithdrawal(
  expectedRevision = application.revision,
) {
  const app = await startWithCachedLists();
  await app.goOffline();
  const item = {
    formatVersion: 1,
    id: 'queued',
    sequenceNumber: 1,
    createdAt: application.submittedAt,
    contractName: withdrawApplicationContract.name,
    request: {
      idempotencyKey: 'queued-withdrawal',
      applicationId: application.id,
      expectedRevision,
    },
    label: 'Withdrawal',
    groupKey: application.id,
    files: [],
    status: 'pending',
  };
  await app.device.storage.setItem(
    'arzi/account/citizen/outbox/queued',
    JSON.stringify(item),
  );
  await app.restart();
  await screen.findByText(/1 item is waiting to be sent/);
  return app;
}

async function signOut() {
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
}

async function signIn(uid) {
  await requestOtp(getLogin(uid).mobile);
  await enterOtp(getLogin(uid).mobile);
}

async function readStatus() {
  return (await remoteCommands.readDocument(`applications/${application.id}`))
    .status;
}

it('starts signed in, with Services, when there is no connection', async () => {
  const app = await startWithCachedLists();
  await app.goOffline();
  await app.restart();
  expect(await screen.findByText('Birth certificate')).toBeOnTheScreen();
});

it('keeps the stored list when Firestore answers from its empty cache', async () => {
  const app = await startWithCachedLists();
  await app.goOffline();
  await app.restart();
  await press('Applications', 'tab');
  // A list that was never stored fails only once Firestore has answered from its cache.
  await press('Finished', 'tab');
  await screen.findByText(/There is no connection. Check/);
  await app.restart();

  await press('Applications', 'tab');

  expect(await screen.findByText(getApplicationText())).toBeOnTheScreen();
});

it('loads a list by itself when the connection returns', async () => {
  const app = await startWithCachedLists();
  await app.goOffline();
  await press('Finished', 'tab');
  await screen.findByText(/There is no connection. Check/);
  await app.goOnline();
  expect(await screen.findByText('Nothing finished yet')).toBeOnTheScreen();
});

it('completes a queued item whose first response is lost', async () => {
  const app = await startWithQueuedWithdrawal();
  await press(/1 item is waiting to be sent/);
  dropNextResponse(withdrawApplicationContract.name);
  await app.goOnline();
  await screen.findByText('Everything is sent');
  expect(await readStatus()).toBe('withdrawn');
});

it('shows the reason for a queued item that is refused', async () => {
  const app = await startWithQueuedWithdrawal(application.revision + 1);
  await app.goOnline();
  await press('View');
  expect(
    await screen.findByText('Someone else has just acted on this application.'),
  ).toBeOnTheScreen();
});

it('shows and sends nothing of the previous person', async () => {
  const app = await startWithQueuedWithdrawal();
  await signOut();
  await screen.findByLabelText('Mobile number');
  await app.goOnline();
  await signIn('citizen2');

  await press('Applications', 'tab');
  await screen.findByText('No applications yet');
  await press('Profile', 'tab');
  await press('Waiting to be sent');
  await screen.findByText('Everything is sent');

  expect(await readStatus()).toBe('submitted');
});

it('sends unsent work when its owner signs in again', async () => {
  const app = await startWithQueuedWithdrawal();
  await signOut();
  await screen.findByLabelText('Mobile number');
  await app.goOnline();
  await signIn('citizen');
  await waitFor(async () => expect(await readStatus()).toBe('withdrawn'));
});
