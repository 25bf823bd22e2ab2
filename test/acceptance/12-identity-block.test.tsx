import { screen } from '@testing-library/react-native';
import { IDENTITY_RECORDS } from '../../dev/seed/identityRecords';
import { press, resetServer, setTime, startApp } from './support';
import {
  WRONG_IDENTITY_NUMBER,
  openIdentityCheck,
  submitIdentityNumber,
} from './support/identityCheck';

beforeAll(resetServer);

it('blocks a fourth identity check after three failures, with a retry time', async () => {
  await setTime('2027-03-10T12:00:00Z');
  await startApp({ login: 'citizen' });
  await openIdentityCheck();
  await submitIdentityNumber(WRONG_IDENTITY_NUMBER);
  await screen.findByText(/2 attempts left/);
  await press('Check identity');
  await screen.findByText(/1 attempt left/);
  await press('Check identity');
  await press('Go back');

  await openIdentityCheck();
  await submitIdentityNumber(IDENTITY_RECORDS.citizen.identityNumber);

  expect(
    await screen.findByText(/^Try again after 11 March, \d+:\d\d/),
  ).toBeOnTheScreen();
});
