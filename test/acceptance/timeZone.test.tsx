/** @jest-environment ./test/acceptance/support/honoluluEnvironment.js */
import { screen } from '@testing-library/react-native';
import { resetServer, startApp } from './support';
import {
  fillBirthForm,
  listApplications,
  openApplyScreen,
  submitReview,
} from './support/applySteps';

const HONOLULU_OFFSET_MINUTES = 600;

beforeAll(resetServer);

test('a birth date typed on a phone at UTC−10 is shown and submitted as the same day', async () => {
  expect(new Date().getTimezoneOffset()).toBe(HONOLULU_OFFSET_MINUTES);
  const app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
  await fillBirthForm(app);
  expect(await screen.findByText('1 February 2022')).toBeOnTheScreen();

  await submitReview();
  await screen.findByText(/^MH-BIRTH-/);

  expect(await listApplications()).toMatchObject([
    { data: { dateOfBirth: '2022-02-01' } },
  ]);
});
