import { screen } from '@testing-library/react-native';
import { press, remoteCommands, resetServer, typeText } from '../support';
import { createTask, startDesk, waitForShownTasks } from '../support/desk';

const SEARCH_LABEL = 'Name or application number';
let overdueTask, dueTodayTask, newTask, shopTask;

beforeAll(async () => {
  await resetServer();
  const options = { until: 'scrutiny' };
  newTask = await createTask('domicile', 'Meera Naik', options);
  overdueTask = await createTask('income', 'Imran Shaikh', {
    ...options,
    ageDays: 20,
  });
  dueTodayTask = await createTask('income', 'दर्\u200dया पवार', {
    ...options,
    ageDays: 15,
  });
  shopTask = await createTask('shop', 'Joseph Dsouza', options);
});

async function searchQueue(text) {
  await startDesk('clerk');
  await press('Search');
  await typeText(SEARCH_LABEL, text);
}

test("lists the official's own tasks, oldest first, with their count", async () => {
  await startDesk('clerk');
  await waitForShownTasks([overdueTask, dueTodayTask, newTask]);
  expect(screen.getByText('3 pending')).toBeOnTheScreen();
});

test('marks overdue and due-today tasks', async () => {
  await startDesk('clerk');
  expect(
    await screen.findByRole('button', { name: /5 days overdue/ }),
  ).toHaveTextContent(/Imran Shaikh/);
  expect(screen.getByRole('button', { name: /Due today/ })).toHaveTextContent(
    /पवार/,
  );
});

test('filters by service', async () => {
  await startDesk('clerk');
  await press('Service');
  await press(/Domicile certificate/, 'radio');
  await waitForShownTasks([newTask]);
});

test('filters by age band', async () => {
  await startDesk('clerk');
  await press('Age');
  await press('16–30 days', 'radio');
  await waitForShownTasks([overdueTask]);
});

test('a department filter with no tasks offers to clear the filters', async () => {
  await startDesk('clerk');
  await press('Department');
  await press(/Health/, 'radio');
  await press('Clear filters');
  await waitForShownTasks([overdueTask, dueTodayTask, newTask]);
});

test('finds a name by its prefix in any case', async () => {
  await searchQueue(' MEERA n');
  await waitForShownTasks([newTask]);
});

test('finds a name that contains a zero-width joiner', async () => {
  await searchQueue('दर्या');
  await waitForShownTasks([dueTodayTask]);
});

test('finds a number typed in lower case with Devanagari digits', async () => {
  await searchQueue(
    overdueTask.number
      .toLowerCase()
      .replace(/\d/g, digit => '०१२३४५६७८९'[digit]),
  );
  await waitForShownTasks([overdueTask]);
});

test("does not find another official's task", async () => {
  await searchQueue(shopTask.number);
  expect(await screen.findByText('No matching tasks')).toBeOnTheScreen();
});

test('shows a task that arrives while the empty queue is open', async () => {
  await startDesk('inspector');
  await screen.findByText('No tasks pending');
  const task = await createTask('shop', 'Lata Iyer', {
    values: { workers: 25 },
    until: 'inspection',
  });
  await waitForShownTasks([task]);
});

test('counts the tasks beyond the first page', async () => {
  await Promise.all(
    Array.from({ length: 22 }, () =>
      remoteCommands.createApplication({ serviceId: 'mh-birth' }),
    ),
  );
  await startDesk('registrar');
  expect(await screen.findByText('22 pending')).toBeOnTheScreen();
});

test('tells an account with no official role why its queue is empty', async () => {
  await startDesk('admin');
  expect(
    await screen.findByText(
      'Your role does not receive applications to decide.',
    ),
  ).toBeOnTheScreen();
});
