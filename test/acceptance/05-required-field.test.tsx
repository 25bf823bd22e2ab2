import { screen } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import {
  attachPhoto,
  fillAddress,
  fillBirthForm,
  fillChildPage,
  fillParentsPage,
  listApplications,
  openApplyScreen,
  submitReview,
} from './support/applySteps';

let app;

beforeEach(async () => {
  await resetServer();
  app = await startApp({ login: 'citizen' });
});

test('shows an inline error for an empty required field and creates nothing', async () => {
  await openApplyScreen(app, 'mh-birth');
  await fillChildPage();
  await fillParentsPage();
  await press('Continue');

  expect(await screen.findByText('Attach this document')).toBeOnTheScreen();
  expect(screen.queryByText('Check your answers')).toBeNull();
  expect(await listApplications()).toEqual([]);
});

test('does not submit without the declaration', async () => {
  await openApplyScreen(app, 'mh-birth');
  await fillBirthForm(app);
  await press('Submit application');

  expect(await screen.findByText('Tick this box to confirm')).toBeOnTheScreen();
  expect(await listApplications()).toEqual([]);
});

test('shows the field that only the server refuses', async () => {
  await openApplyScreen(app, 'mh-birth');
  await fillBirthForm(app);
  await remoteCommands.setTime('2021-06-15T06:00:00Z');
  await submitReview();
  await press('Fix it');

  expect(
    await screen.findByText('Enter 15 June 2021 or an earlier date'),
  ).toBeOnTheScreen();
  expect(await listApplications()).toEqual([]);
});

test("shows the server's fee and submits with it on the second try", async () => {
  const year = new Date().getFullYear();
  await openApplyScreen(app, 'mh-senior');
  await press('Yes', 'radio');
  await press('Continue');
  await typeText('Date of birth', `01/01/${year - 70}`);
  await press('Continue');
  await fillAddress();
  await attachPhoto(app, 'Age proof');
  await attachPhoto(app, 'Photograph');
  await press('Continue');
  await remoteCommands.setTime(`${year + 6}-01-01T06:00:00Z`);
  await submitReview();
  await screen.findByText(/The fee is now ₹0/);
  await press('Submit application');

  await screen.findByText('Application submitted');
  expect(await listApplications()).toMatchObject([{ feePaise: 0 }]);
});
