import { screen } from '@testing-library/react-native';
import {
  dropNextResponse,
  press,
  resetServer,
  startApp,
  typeText,
} from './support';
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
  await fillBirthForm(app);
});

test('submits a no-fee service and acknowledges it with a formatted number', async () => {
  await submitReview();

  expect(await screen.findByText(/^MH-BIRTH-\d{4}-0000001$/)).toBeOnTheScreen();
  expect(await listApplications()).toMatchObject([
    { status: 'submitted', data: { dateOfBirth: '2022-02-01' } },
  ]);
});

test('makes one application when the response is lost', async () => {
  dropNextResponse('submitApplication');
  await submitReview();

  expect(await screen.findByText(/^MH-BIRTH-\d{4}-0000001$/)).toBeOnTheScreen();
  expect(await listApplications()).toHaveLength(1);
});

test('returns to the review after a change', async () => {
  await press('Change: The child');
  await typeText('Place of birth', 'Lonavala');
  await press('Continue');

  expect(await screen.findByText('Check your answers')).toBeOnTheScreen();
  expect(screen.getByText('Lonavala')).toBeOnTheScreen();
});

test('records the chosen delivery mode', async () => {
  await press('Collect at a kiosk', 'radio');
  await submitReview();
  await screen.findByText('Application submitted');

  expect(await listApplications()).toMatchObject([{ deliveryMode: 'kiosk' }]);
});
