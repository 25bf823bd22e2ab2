import { screen } from '@testing-library/react-native';
import { press, remoteCommands, resetServer, typeText } from '../support';
import { completeESign } from '../support/completeESign';
import {
  callOnApplication,
  createTask,
  openTaskByLink,
  startDesk,
  waitForApplication,
} from '../support/desk';

beforeAll(resetServer);

async function openTask(role, task) {
  const app = await startDesk(role);
  await openTaskByLink(app, task);
  return app;
}

test('opens the next task after a decision', async () => {
  await createTask('birth', 'Aarav Naik', { ageDays: 2 });
  await createTask('birth', 'Diya Pawar', { ageDays: 1 });
  await startDesk('registrar');
  await press(/Aarav Naik/);
  await press('Approve and open next');
  expect(
    await screen.findByRole('heading', { name: 'Diya Pawar' }),
  ).toBeOnTheScreen();
});

test('forwards with the normalised official form', async () => {
  const task = await createTask('income', 'Lata Iyer', { until: 'enquiry' });
  await openTask('talathi', task);
  await typeText(/Assessed yearly income/, '१,०२,०००');
  await typeText(/Findings/, 'Also rents out a room');
  await press('Forward');
  await waitForApplication(task, { currentStepId: 'decision' });
  expect(
    await remoteCommands.readDocument(`officialData/${task.id}`),
  ).toMatchObject({ values: { assessedIncome: 102000 } });
});

test('shows the missing official field when forwarding from another tab', async () => {
  await openTask(
    'talathi',
    await createTask('income', 'Usha Raman', { until: 'enquiry' }),
  );
  await press('History', 'tab');
  await press('Forward');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a number/);
});

test('keeps unsent typing across a restart', async () => {
  const task = await createTask('income', 'Nalini Naik', { until: 'enquiry' });
  const app = await openTask('talathi', task);
  await typeText(/Findings/, 'Visited the house');
  await typeText('Comment', 'Check the land record');
  await app.restart();
  await openTaskByLink(app, task);
  expect(await screen.findByLabelText(/Findings/)).toHaveDisplayValue(
    'Visited the house',
  );
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue(
    'Check the land record',
  );
});

test('returns to the citizen with a comment and flagged fields', async () => {
  const task = await createTask('birth', 'Kabir Shaikh');
  await openTask('registrar', task);
  await press('Return to citizen');
  await typeText('What must the applicant do?', 'Attach a clearer report');
  await press('Hospital report');
  await press('Return application');
  await waitForApplication(task, {
    status: 'query_raised',
    query: {
      comment: 'Attach a clearer report',
      fieldKeys: ['hospitalReport'],
    },
  });
});

test('asks for a reason before rejecting', async () => {
  await openTask('registrar', await createTask('birth', 'Ishaan Raman'));
  await press('Reject');
  await press('Reject application');
  expect(
    await screen.findByText('Write a comment that gives the reason.'),
  ).toBeOnTheScreen();
});

test('rejects with the comment as the reason', async () => {
  const task = await createTask('birth', 'Anaya Iyer');
  await openTask('registrar', task);
  await typeText('Comment', 'Not in the register');
  await press('Reject');
  await press('Reject application');
  await waitForApplication(task, {
    decision: { outcome: 'rejected', comment: 'Not in the register' },
  });
});

test('sends a task back to the chosen earlier official', async () => {
  const task = await createTask('income', 'Revati Pawar', {
    until: 'decision',
  });
  await openTask('tehsildar', task);
  await press('Send back to an official');
  await press(/Clerk/, 'radio');
  await typeText('What must be checked again?', 'The proof has expired');
  await press('Send back');
  await waitForApplication(task, { currentStepId: 'scrutiny' });
});

test('prefills a sent-back task with the earlier findings, and says why it is back', async () => {
  const task = await createTask('income', 'Kavita Naik', { until: 'enquiry' });
  await callOnApplication('mh-talathi', 'decideApplication', task, {
    action: 'forward',
    formData: { assessedIncome: 90000, findings: 'Owns two acres' },
  });
  await callOnApplication('mh-tehsildar', 'decideApplication', task, {
    action: 'sendBack',
    targetStepId: 'enquiry',
    comment: 'Count the second plot',
  });
  await openTask('talathi', task);
  expect(await screen.findByLabelText(/Findings/)).toHaveDisplayValue(
    'Owns two acres',
  );
  expect(await screen.findByText('Count the second plot')).toBeOnTheScreen();
});

test('e-signs an approval where the service asks for it', async () => {
  const task = await createTask('caste', 'Shalini Jadhav', {
    until: 'decision',
  });
  const app = await openTask('subDivisionalOfficer', task);
  await press('E-sign and approve');
  await completeESign(app.device);
  await waitForApplication(task, {
    decision: { outcome: 'approved', signatureId: expect.any(String) },
  });
});

test('a senior official acts on an escalated task', async () => {
  const task = await createTask('domicile', 'Imran Shaikh', {
    ageDays: 20,
    until: 'decision',
  });
  await remoteCommands.runScheduledTasks('escalateOverdueTasks');
  await startDesk('subDivisionalOfficer');
  await press('Escalated to you (1)', 'tab');
  await press(/Imran Shaikh/);
  await press('Approve');
  await waitForApplication(task, {
    decision: { outcome: 'approved', actorRole: 'subDivisionalOfficer' },
  });
});
