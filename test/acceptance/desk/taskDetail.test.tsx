import { screen } from '@testing-library/react-native';
import { createFailedLookup } from '../../../dev/seed/createFailedLookup';
import { press, remoteCommands, resetServer, typeText } from '../support';
import {
  callOnApplication,
  createTask,
  openTaskByLink,
  startDesk,
  waitForApplication,
} from '../support/desk';

beforeAll(resetServer);

async function createAppeal(name) {
  const task = await createTask('domicile', name, { until: 'decision' });
  await remoteCommands.actOnApplication(task.id, {
    action: 'reject',
    comment: 'No proof of residence',
  });
  const appeal = await callOnApplication('citizen', 'fileAppeal', task, {
    grounds: 'I attached my ration card',
  });
  return { task, appeal };
}

test("history shows an earlier official's internal comment and findings", async () => {
  const task = await createTask('income', 'Lata Iyer', { until: 'enquiry' });
  await callOnApplication('mh-talathi', 'decideApplication', task, {
    action: 'forward',
    comment: 'Neighbours confirm it',
    formData: { assessedIncome: 102000, findings: 'Rents out a room' },
  });
  await openTaskByLink(await startDesk('tehsildar'), task);
  await press('History', 'tab');
  expect(await screen.findByText('Neighbours confirm it')).toBeOnTheScreen();
  expect(screen.getByText('₹1,02,000')).toBeOnTheScreen();
});

test('shows the old value beside the one that a reply changed', async () => {
  const task = await createTask('birth', 'Aarav Naik', {
    values: { motherName: 'Sunita Nayak' },
  });
  await remoteCommands.actOnApplication(task.id, {
    action: 'return',
    comment: 'Check the spelling',
    flaggedKeys: ['motherName'],
  });
  await callOnApplication('citizen', 'replyToQuery', task, {
    values: { motherName: 'Sunita Naik' },
  });
  await openTaskByLink(await startDesk('registrar'), task);
  await press('History', 'tab');
  expect(await screen.findByText('Sunita Nayak')).toBeOnTheScreen();
  expect(screen.getByText('Sunita Naik')).toBeOnTheScreen();
});

test('opens an annexure in the viewer', async () => {
  await openTaskByLink(
    await startDesk('registrar'),
    await createTask('birth', 'Diya Pawar'),
  );
  await press('Documents (1)', 'tab');
  await press(/Hospital report/);
  expect(
    await screen.findByRole('heading', { name: 'Hospital report' }),
  ).toBeOnTheScreen();
});

test("another official's task is read-only", async () => {
  const task = await createTask('income', 'Usha Raman', { until: 'scrutiny' });
  await openTaskByLink(await startDesk('tehsildar'), task);
  expect(await screen.findByText('It is with the Clerk.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Forward/ })).toBeNull();
});

test("an official's own application explains the conflict of interest", async () => {
  const task = await createTask('birth', 'Kabir Shaikh', {
    uid: 'mh-registrar',
  });
  await openTaskByLink(await startDesk('registrar'), task);
  expect(
    await screen.findByText('Another official must decide this'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Approve/ })).toBeNull();
});

test('a decided application links to its document', async () => {
  const task = await createTask('birth', 'Anaya Iyer', { until: 'decided' });
  await openTaskByLink(await startDesk('registrar'), task);
  await press('View issued document');
  expect(
    await screen.findByRole('button', { name: /Revoke/ }),
  ).toBeOnTheScreen();
});

test('an appeal shows its grounds and opens the original case', async () => {
  const { appeal } = await createAppeal('Meera Naik');
  await openTaskByLink(await startDesk('subDivisionalOfficer'), appeal);
  await screen.findByText('I attached my ration card');
  await press('Open the original case');
  expect(await screen.findByText('No proof of residence')).toBeOnTheScreen();
});

test('allowing an appeal reopens the original case', async () => {
  const { task, appeal } = await createAppeal('Revati Pawar');
  await openTaskByLink(await startDesk('subDivisionalOfficer'), appeal);
  await press('Allow appeal');
  await waitForApplication(task, { status: 'in_process', decision: null });
});

test('an official completes a web-service step that kept failing', async () => {
  const task = await createFailedLookup('Nalini Naik');
  await openTaskByLink(await startDesk('engineer'), task);
  await screen.findByText('The automatic check failed');
  await typeText('Property-tax dues', '0');
  await press('Forward');
  await waitForApplication(task, {
    currentStepId: 'decision',
    data: { taxDues: 0 },
  });
});
