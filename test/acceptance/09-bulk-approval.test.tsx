import { screen } from '@testing-library/react-native';
import { press, resetServer } from './support';
import { createTask, readApplication, startDesk } from './support/desk';

const NAMES = [
  'Aarav Naik',
  'Diya Pawar',
  'Kabir Shaikh',
  'Anaya Iyer',
  'Ishaan Raman',
];

beforeAll(resetServer);

test('approving five selected tasks of one step approves all five and lists five successes', async () => {
  const tasks = await Promise.all(NAMES.map(name => createTask('birth', name)));
  await startDesk('registrar');

  await press('Select');
  for (const name of NAMES) {
    await press(new RegExp(name), 'checkbox');
  }
  await press('Approve 5');
  await screen.findByRole('heading', { name: 'Bulk action' });
  await press('Approve 5');
  await press('Confirm');

  expect(await screen.findByText('5 of 5 succeeded')).toBeOnTheScreen();
  expect(screen.getAllByText('Approved')).toHaveLength(5);
  const applications = await Promise.all(tasks.map(readApplication));
  expect(applications.map(({ decision }) => decision.outcome)).toEqual(
    Array(5).fill('approved'),
  );
});
