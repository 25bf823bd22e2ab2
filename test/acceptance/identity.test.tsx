import { screen } from '@testing-library/react-native';
import { IDENTITY_RECORDS } from '../../dev/seed/identityRecords';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import {
  openIdentityCheck,
  submitIdentityNumber,
} from './support/identityCheck';

const { identityNumber } = IDENTITY_RECORDS.citizen;

let app;
beforeAll(resetServer);
beforeEach(async () => {
  await remoteCommands.setOutage('identity', false);
  await remoteCommands.mergeDocument('users/citizen', {
    identityVerified: false,
  });
  app = await startApp({ login: 'citizen' });
  await openIdentityCheck();
});

it('keeps only the last digits of a matched number on the phone', async () => {
  await submitIdentityNumber(identityNumber);
  await screen.findByText('XXXX XXXX 2346');
  await press('Continue');
  await screen.findByText('•••• 2346');

  const storedText = JSON.stringify([...app.device.controls.storedItems]);
  expect(storedText).toContain('identityLastDigits');
  expect(storedText).not.toContain(identityNumber);
});

it('shows an inline error for a number that fails its checksum', async () => {
  await submitIdentityNumber('234123412345');

  expect(
    await screen.findByText(/This is not a valid number/),
  ).toBeOnTheScreen();
});

it('asks for consent before it sends anything', async () => {
  await screen.findByText('Details to check');
  await typeText('Identity number', identityNumber);
  await press('Check identity');

  expect(
    await screen.findByText('Tick the box to give consent'),
  ).toBeOnTheScreen();
});

it('says that an unavailable provider used no attempt', async () => {
  await remoteCommands.setOutage('identity', true);
  await submitIdentityNumber(identityNumber);

  expect(await screen.findByText(/did not use an attempt/)).toBeOnTheScreen();
});

it('waits for a connection instead of queueing the number', async () => {
  await screen.findByText('Details to check');
  await app.goOffline();

  expect(screen.getByText(/The check needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check identity' })).toBeDisabled();
});
