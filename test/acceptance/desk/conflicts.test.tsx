import { screen } from '@testing-library/react-native';
import {
  dropNextResponse,
  press,
  remoteCommands,
  resetServer,
} from '../support';
import {
  createTask,
  readApplication,
  startDesk,
  waitForApplication,
} from '../support/desk';

const CONFLICT_MESSAGE = 'Someone else has just acted on this application.';
let app, task;

beforeEach(async () => {
  await resetServer();
  task = await createTask('birth', 'Aarav Naik');
  app = await startDesk('registrar');
  await screen.findByText(/Registration/);
});

function rejectElsewhere() {
  return remoteCommands.actOnApplication(task.id, {
    action: 'reject',
    comment: 'Not in the register',
  });
}

async function approveOffline() {
  await app.goOffline();
  await press(/Aarav Naik/);
  await press('Approve');
  await screen.findByRole('button', { name: /^Waiting to send$/ });
}

test('an official who is about to approve sees a conflict when another rejects', async () => {
  await press(/Aarav Naik/);
  await screen.findByRole('button', { name: 'Approve' });
  await rejectElsewhere();
  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('an approval made offline is sent on reconnection', async () => {
  await approveOffline();
  await app.goOnline();
  await waitForApplication(task, { decision: { outcome: 'approved' } });
});

test('an approval queued offline is refused with the reason when the task has moved on', async () => {
  await approveOffline();
  await rejectElsewhere();
  await app.goOnline();
  await screen.findByRole('alert');
  await press('View');
  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect((await readApplication(task)).status).toBe('rejected');
});

test('an approval whose response is lost is recorded once', async () => {
  await press(/Aarav Naik/);
  dropNextResponse('decideApplication');
  await press('Approve');
  await screen.findByText('No tasks pending');
  await waitForApplication(task, { status: 'delivered' });
  const actions = await remoteCommands.listDocuments({
    collection: `applications/${task.id}/actions`,
    filters: [['type', '==', 'approve']],
  });
  expect(actions).toHaveLength(1);
});
