import { screen } from '@testing-library/react-native';
import { press, resetServer, startApp } from './support';
import {
  fillBirthForm,
  fillChildPage,
  listApplications,
  openApplyScreen,
  publishNewBirthVersion,
  submitReview,
} from './support/applySteps';

let app;

beforeEach(async () => {
  await resetServer();
  app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
});

async function reopenDraftOnRetiredVersion() {
  await fillChildPage();
  await app.restart();
  await publishNewBirthVersion();
  await openApplyScreen(app, 'mh-birth');
  await press('Resume');
}

test('prompts a restart, naming what is lost, when a draft is on a retired version', async () => {
  await reopenDraftOnRetiredVersion();

  expect(await screen.findByText('This form has changed')).toBeOnTheScreen();
  expect(screen.getByText('Place of birth')).toBeOnTheScreen();
});

test('carries over the answers that still fit', async () => {
  await reopenDraftOnRetiredVersion();
  await press('Restart with my answers');

  expect(await screen.findByLabelText("Child's full name")).toHaveDisplayValue(
    'Aarav Kulkarni',
  );
  expect(screen.getByLabelText('Place of birth')).toHaveDisplayValue('');
});

test('returns a queued submit on a retired version to the same prompt', async () => {
  await fillBirthForm(app);
  await app.goOffline();
  await submitReview();
  await screen.findByText('Waiting to send');
  await publishNewBirthVersion();
  await app.goOnline();

  expect(await screen.findByText('This form has changed')).toBeOnTheScreen();
  expect(await listApplications()).toEqual([]);
});
