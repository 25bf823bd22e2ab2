import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, remoteCommands, resetServer, startApp } from './support';
import { createTask } from './support/desk';

const CELL_NAME = /^Birth certificate, .+, 16–30 days: 1$/;

beforeAll(async () => {
  await resetServer();
  await createTask('birth', 'Ira Kulkarni', { ageDays: 20 });
  await createTask('birth', 'Neel Pawar', { ageDays: 2, index: 1 });
  await remoteCommands.runJobs();
});

async function openReports() {
  const app = await startApp({ variant: 'workflow', login: 'mh-admin' });
  await press('Reports', 'tab');
  return app;
}

test('a task aged 20 days appears in the 16–30 band', async () => {
  await openReports();

  expect(await screen.findByRole('button', { name: CELL_NAME })).toBeTruthy();
});

test('a cell opens its own applications', async () => {
  await openReports();
  await press(CELL_NAME);

  expect(await screen.findByText('Ira Kulkarni')).toBeTruthy();
  expect(screen.queryByText('Neel Pawar')).toBeNull();
});

test('the office filter leaves out the other office', async () => {
  await openReports();
  await press('Office');
  await press(/Mulshi/, 'radio');

  expect(
    await screen.findByRole('button', {
      name: 'With the office, 16–30 days: 0',
    }),
  ).toBeTruthy();
});

test('a screen reader steps through the days of a chart', async () => {
  await openReports();
  const chart = await screen.findByLabelText(
    'Chart by day: Received, Disposed',
  );
  const stepBack = () =>
    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  stepBack();
  stepBack();

  expect(screen.getByText('Received 1')).toBeTruthy();
});

test('a service report lists its applications', async () => {
  await openReports();
  await press('Service reports', 'tab');
  await press(/Births by gender/);

  expect(await screen.findByText('Neel Pawar')).toBeTruthy();
});

test('the pendency report downloads as CSV', async () => {
  const app = await openReports();
  await press('Export');
  await press('Export as CSV');
  await press('Download 1 file');

  const { savedFiles } = app.device.controls;
  await waitFor(() => expect(savedFiles).toHaveLength(1));
  expect(Buffer.from(savedFiles[0].bytes).toString()).toContain(
    'Total,With the office,1,0,1,0,2',
  );
});

test('an official has no Reports tab', async () => {
  await startApp({ variant: 'workflow', login: 'mh-registrar' });
  await screen.findByRole('tab', { name: 'Tasks' });

  expect(screen.queryByRole('tab', { name: 'Reports' })).toBeNull();
});
