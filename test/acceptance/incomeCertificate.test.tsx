import { screen, waitFor } from '@testing-library/react-native';
import { press, resetServer, startApp, typeText } from './support';
import {
  acceptDeclaration,
  fillIncomeForm,
  listApplications,
  listRemoteDrafts,
  openApplyScreen,
} from './support/applySteps';
import { completeESign } from './support/completeESign';

const IDENTITY_NUMBER = '234123412346';
let app;

async function signForm() {
  await acceptDeclaration();
  await press('Sign form and documents');
  await completeESign(app.device);
  await screen.findByText('Form and documents signed');
}

beforeEach(async () => {
  await resetServer();
  app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-income');
  await fillIncomeForm(app);
  await typeText('Identity number', IDENTITY_NUMBER);
  await press(/I agree/, 'checkbox');
  await press('Check identity');
  await screen.findByText('Identity matched');
  await press('Continue');
});

test('takes the income certificate to awaiting_payment', async () => {
  await signForm();
  await press('Submit application');
  await screen.findByText(/^MH-INCOME-/);

  expect(await listApplications()).toMatchObject([
    {
      status: 'awaiting_payment',
      feePaise: 6900,
      signed: true,
      data: { income: 120000 },
    },
  ]);
});

test('needs a new signature after an edit', async () => {
  await signForm();
  await press('Change: Income');
  await typeText('Yearly family income', '0');
  await press('Continue');

  expect(await screen.findByText('E-signature needed')).toBeOnTheScreen();
  expect(screen.getByText('₹0')).toBeOnTheScreen();
});

test('waits at the signature while offline', async () => {
  await app.goOffline();

  expect(
    await screen.findByText(/Signing needs a connection/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Sign form and documents' }),
  ).toBeDisabled();
});

test('stores only the last digits of the identity number in the draft', async () => {
  await screen.findByText('Check your answers');
  await waitFor(
    async () =>
      expect(await listRemoteDrafts()).toMatchObject([
        { identity: { lastDigits: '2346' } },
      ]),
    { interval: 500 },
  );

  const storedData = [
    await listRemoteDrafts(),
    [...app.device.controls.storedItems],
  ];
  expect(JSON.stringify(storedData)).not.toContain(IDENTITY_NUMBER);
});
