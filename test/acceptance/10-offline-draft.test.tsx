import { screen } from '@testing-library/react-native';
import { press, resetServer, startApp, typeText } from './support';
import {
  fillBirthForm,
  listApplications,
  openApplyScreen,
  submitReview,
} from './support/applySteps';

let app;

beforeEach(async () => {
  await resetServer();
  app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
  await screen.findByLabelText("Child's full name");
  await app.goOffline();
});

test('keeps offline edits through a restart', async () => {
  await typeText("Child's full name", 'Aarav');
  await app.restart();
  await openApplyScreen(app, 'mh-birth');
  await press('Resume');

  expect(await screen.findByLabelText("Child's full name")).toHaveDisplayValue(
    'Aarav',
  );
});

test('queues Submit with a banner and shows no number', async () => {
  await fillBirthForm(app);
  await submitReview();

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline.*1 /)).toBeOnTheScreen();
  expect(screen.queryByText(/MH-BIRTH/)).toBeNull();
  expect(await listApplications()).toEqual([]);
});

test('sends the queued submit and its file on reconnection', async () => {
  await fillBirthForm(app);
  await submitReview();
  await screen.findByText('Waiting to send');
  await app.goOnline();

  expect(await screen.findByText(/^MH-BIRTH-\d{4}-0000001$/)).toBeOnTheScreen();
  expect(await listApplications()).toMatchObject([
    { annexures: [{ name: 'Hospital report.jpg' }] },
  ]);
});
