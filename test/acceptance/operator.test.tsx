import { submitApplicationContract } from '@arzi/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import { completePayment } from './support/completePayment';
import { openPayment } from './support/openPayment';

const OPERATOR_UID = 'mh-operator';

beforeEach(resetServer);

async function submit(options, changes = {}) {
  const { uid, request } = await remoteCommands.createSubmitRequest(options);
  return remoteCommands.callAs(uid, submitApplicationContract.name, {
    ...request,
    ...changes,
  });
}

async function submitAndIssue(options, changes) {
  const { application } = await submit(options, changes);
  await remoteCommands.actOnApplication(application.id);
  await remoteCommands.runJobs();
  return application;
}

async function openServiceCentre() {
  const app = await startApp({ login: OPERATOR_UID });
  await press(/Service centre/);
  return app;
}

async function payWalkInFromWallet() {
  await remoteCommands.topUpWallet(OPERATOR_UID, 10_000);
  await openPayment({ serviceId: 'mh-income', isWalkIn: true });
  await screen.findByText('Balance ₹100');
  await press('Pay ₹69');
  await screen.findByText('Payment received');
}

test('Next applicant leaves nothing of the last one, on any screen', async () => {
  await payWalkInFromWallet();

  await press('Next applicant');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
  expect(
    screen.queryByText(/Jadhav|MH-INCOME/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('a low balance is explained, and a top-up lets the fee be paid', async () => {
  const { app } = await openPayment({ isWalkIn: true });
  await screen.findByText('The wallet balance is too low');

  await press('Top up');
  await typeText('Amount', '१,०००');
  await press('Pay ₹1,000');
  await completePayment(app.device);
  await press('Done');
  await screen.findByText('Balance ₹1,000');
  await press('Pay ₹69');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test("the statement lists the day's transactions", async () => {
  await remoteCommands.topUpWallet(OPERATOR_UID, 10_000);
  await openServiceCentre();

  await press('Daily statement');

  expect(await screen.findByText('+₹100')).toBeOnTheScreen();
});

test('a search by mobile number lists only that walk-in', async () => {
  const options = { serviceId: 'mh-birth', isWalkIn: true };
  const walkIn = {
    name: 'Sunita Pawar',
    dob: null,
    gender: null,
    mobile: '+919812345678',
  };
  const other = (await submit(options)).application;
  const { application } = await submit(options, { walkIn });
  await openServiceCentre();
  await screen.findByText(other.number);

  await typeText('Name, mobile or number', '98123 45678');

  await waitFor(() => expect(screen.queryByText(other.number)).toBeNull());
  expect(await screen.findByText(application.number)).toBeOnTheScreen();
});

test('a ready document is printed from the list', async () => {
  const application = await submitAndIssue({
    serviceId: 'mh-birth',
    isWalkIn: true,
  });
  const app = await openServiceCentre();

  await press('Print document');

  await waitFor(() =>
    expect(app.device.controls.printedFiles).toMatchObject([
      { displayName: `${application.number}.pdf` },
    ]),
  );
});

test('a handover moves the application to the record of handovers', async () => {
  await submitAndIssue({ serviceId: 'mh-birth', isWalkIn: true });
  await openServiceCentre();

  await press('Hand over');
  await typeText('Collected by', 'Sunita Pawar');
  await press('Record handover');
  await screen.findByText('No walk-ins yet');
  await press('Handed over', 'tab');

  expect(
    await screen.findByText(/collected by Sunita Pawar/),
  ).toBeOnTheScreen();
});

test("an online applicant's collection code lets a kiosk print their document", async () => {
  const { id, number } = await submitAndIssue(
    { serviceId: 'mh-birth' },
    { deliveryMode: 'kiosk' },
  );
  const { device } = await startApp({ login: 'citizen' });
  await screen.findByLabelText('Search services');
  await act(() => device.controls.openLink(`arzi://applications/${id}`));
  const code = (await screen.findByText(/^\d{8}$/)).props.children;

  await openServiceCentre();
  await press('Ready', 'tab');
  await press('Enter a collection code');
  await typeText('Application number', number);
  await typeText('Collection code', code);
  await press('Find document');

  await screen.findByText(/The code is right/);
  expect(
    await screen.findByRole('button', { name: 'Print document' }),
  ).toBeOnTheScreen();
});

describe('claiming', () => {
  async function enterClaimCode(code) {
    await startApp({ login: 'citizen2' });
    await press('Profile', 'tab');
    await press('Add an application from a slip');
    await typeText('Claim code', code);
    await press('Add application');
  }

  test("opens the walk-in's application, given the code on the slip", async () => {
    const { application, claimCode } = await submit({
      serviceId: 'mh-birth',
      isWalkIn: true,
    });
    await enterClaimCode(`${claimCode.slice(0, 4)} ${claimCode.slice(4)}`);
    expect(
      await screen.findByText(new RegExp(application.number)),
    ).toBeOnTheScreen();
  });

  test('says so when the code is wrong', async () => {
    await submit({ serviceId: 'mh-birth', isWalkIn: true });
    await enterClaimCode('00000000');
    expect(await screen.findByText(/code does not match/)).toBeOnTheScreen();
  });
});
