import { screen } from '@testing-library/react-native';
import { press, remoteCommands, resetServer, typeText } from '../support';
import { completeESign } from '../support/completeESign';
import { createTask, startDesk, waitForApplication } from '../support/desk';

const NAMES = ['Lata Iyer', 'Meera Naik'];

beforeEach(resetServer);

function createTasks(slug, options) {
  return Promise.all(NAMES.map(name => createTask(slug, name, options)));
}

async function selectWholeStep() {
  await press('Select');
  await press(/Lata Iyer/, 'checkbox');
  await press('Select all on this step');
}

async function openBulkAction(label) {
  await press(label);
  await screen.findByRole('heading', { name: 'Bulk action' });
}

async function confirmBulkAction(label) {
  await press(label);
  await press('Confirm');
}

/** Leaves the task on its step with a new revision. */
async function returnAndReply({ id }) {
  await remoteCommands.actOnApplication(id, {
    action: 'return',
    comment: 'Check the name',
  });
  await remoteCommands.actOnApplication(id);
}

test('a task on another step cannot join the selection', async () => {
  await createTasks('income', { until: 'scrutiny' });
  await createTask('domicile', 'Usha Raman', { until: 'scrutiny' });
  await startDesk('clerk');
  await selectWholeStep();
  await screen.findByText('2 selected');
  expect(screen.getByRole('checkbox', { name: /Usha Raman/ })).toBeDisabled();
});

test('selecting the whole step includes tasks beyond the loaded page', async () => {
  await createTask('birth', 'Lata Iyer', { ageDays: 1 });
  await Promise.all(
    Array.from({ length: 22 }, () => createTask('birth', 'Diya Pawar')),
  );
  await startDesk('registrar');
  await selectWholeStep();
  expect(await screen.findByText('23 selected')).toBeOnTheScreen();
});

test('going back with a typed comment asks first', async () => {
  await createTasks('birth');
  await startDesk('registrar');
  await selectWholeStep();
  await openBulkAction('Approve 2');
  await typeText('Comment', 'Checked against the register');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('one official form is stored on every task', async () => {
  const tasks = await createTasks('income', { until: 'enquiry' });
  await startDesk('talathi');
  await selectWholeStep();
  await openBulkAction('Forward 2');
  await typeText(/Assessed yearly income/, '50,000');
  await typeText(/Findings/, 'Checked at the village camp');
  await confirmBulkAction('Forward 2');
  await screen.findByText('2 of 2 succeeded');
  for (const { id } of tasks) {
    expect(
      await remoteCommands.readDocument(`officialData/${id}`),
    ).toMatchObject({ values: { assessedIncome: 50000 } });
  }
});

test('one reason rejects every task', async () => {
  const tasks = await createTasks('birth');
  await startDesk('registrar');
  await selectWholeStep();
  await screen.findByText('2 selected');
  await press('More actions');
  await openBulkAction('Reject');
  await typeText('Reason', 'Not in the register');
  await confirmBulkAction('Reject 2');
  for (const task of tasks) {
    await waitForApplication(task, {
      decision: { outcome: 'rejected', comment: 'Not in the register' },
    });
  }
});

test('one e-signature approves every task', async () => {
  await createTasks('caste', { until: 'decision' });
  const app = await startDesk('subDivisionalOfficer');
  await selectWholeStep();
  await openBulkAction('Approve 2');
  await press('Approve 2');
  await press('E-sign and approve');
  await completeESign(app.device);
  expect(await screen.findByText('2 of 2 succeeded')).toBeOnTheScreen();
});

test('a task that changed after its selection fails, and succeeds on retry', async () => {
  const [changedTask] = await createTasks('birth');
  await startDesk('registrar');
  await selectWholeStep();
  await openBulkAction('Approve 2');
  await returnAndReply(changedTask);
  await confirmBulkAction('Approve 2');
  await screen.findByText('Someone else has just acted on this application.');
  await openBulkAction('Retry 1 failed');
  await confirmBulkAction('Approve 1');
  expect(await screen.findByText('1 of 1 succeeded')).toBeOnTheScreen();
});

test('the queue reports the failures of a bulk action that was queued offline', async () => {
  const [changedTask] = await createTasks('birth');
  const app = await startDesk('registrar');
  await selectWholeStep();
  await openBulkAction('Approve 2');
  await app.goOffline();
  await confirmBulkAction('Approve 2');
  await screen.findAllByText('Waiting to send');
  await returnAndReply(changedTask);
  await app.goOnline();
  await press('View results');
  expect(await screen.findByText('1 of 2 succeeded')).toBeOnTheScreen();
});
