import { screen } from '@testing-library/react-native';
import { press, resetServer, startApp } from '../support';
import { openApplyScreen } from '../support/applySteps';

beforeEach(async () => {
  await resetServer();
  await openApplyScreen(await startApp({ login: 'citizen' }), 'mh-senior');
});

test('stops an ineligible applicant before the form', async () => {
  await press('No', 'radio');

  expect(screen.getByText('You cannot get this service')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('opens the form for an eligible applicant', async () => {
  await press('Yes', 'radio');
  await press('Continue');

  expect(await screen.findByText('Personal details')).toBeOnTheScreen();
});
