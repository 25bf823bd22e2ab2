import { act, screen, waitFor } from '@testing-library/react-native';
import { listAuthLinks } from '../../dev/inbox/listInboxMessages';
import { getLogin, TEST_PASSWORD } from '../../dev/seed/logins';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import { enterOtp, requestOtp } from './support/signIn';

beforeAll(resetServer);

async function fillProfile() {
  await typeText('Full name', ' सुनीता पवार ');
  await typeText('Date of birth', '२७/०३/१९९०');
  await press('Female', 'radio');
}

async function signInWithPassword(email, password) {
  await press('E-mail', 'tab');
  await typeText('E-mail address', email);
  await typeText('Password', password);
  await press('Sign in');
}

async function register(email) {
  await press('E-mail', 'tab');
  await press('Create an account');
  await typeText('E-mail address', email);
  await typeText('Choose a password', 'a long password');
  await press('Create my account');
}

async function registerCitizen(email) {
  const app = await startApp({ tenant: 'mh' });
  await register(email);
  await fillProfile();
  await press('Continue');
  await press('Profile', 'tab');
  return app;
}

async function findAuthLink(email) {
  return waitFor(async () => {
    const link = (await listAuthLinks()).find(
      candidate => candidate.email === email,
    );
    expect(link).toBeDefined();
    return link;
  });
}

it('stores the profile of a new mobile account as it was typed', async () => {
  await startApp({ tenant: 'mh' });
  await requestOtp('+919811111111');
  await enterOtp('+919811111111');
  await fillProfile();
  await press('Continue');

  await waitFor(async () =>
    expect(
      await remoteCommands.listDocuments({
        collection: 'users',
        filters: [['mobile', '==', '+919811111111']],
      }),
    ).toMatchObject([
      { name: 'सुनीता पवार', dob: '1990-03-27', gender: 'female' },
    ]),
  );
});

it('opens the identity check after profile set-up when asked to', async () => {
  await startApp({ tenant: 'mh' });
  await requestOtp('+919855555555');
  await enterOtp('+919855555555');
  await fillProfile();
  await press(/Add my identity number/, 'checkbox');
  await press('Continue');
  expect(await screen.findByLabelText(/Identity number/)).toBeOnTheScreen();
});

it('explains an incorrect code', async () => {
  await startApp({ tenant: 'mh' });
  await requestOtp('+919822222222');
  await screen.findByLabelText('6-digit code');
  const [{ text }] = await remoteCommands.listMessages({
    recipient: '+919822222222',
  });
  await typeText('6-digit code', text.includes('000000') ? '111111' : '000000');
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

it('says that a code cannot be requested offline', async () => {
  const app = await startApp({ tenant: 'mh' });
  await app.goOffline();
  await requestOtp('+919833333333');
  expect(
    await screen.findByText(/There is no connection. Check/),
  ).toBeOnTheScreen();
});

it('explains an incorrect password', async () => {
  await startApp({ tenant: 'mh' });
  await signInWithPassword(getLogin('citizen').email, 'incorrect');
  expect(
    await screen.findByText(/address or password is not right/),
  ).toBeOnTheScreen();
});

it('sends a password reset link', async () => {
  const { email } = getLogin('citizen2');
  await startApp({ variant: 'workflow' });
  await press('Forgot your password?');
  await typeText('E-mail address', email);
  await press('Send the link');
  expect(await findAuthLink(email)).toMatchObject({
    requestType: 'PASSWORD_RESET',
  });
});

it('stores an e-mail address once its link is opened', async () => {
  const email = 'verified@example.test';
  const app = await registerCitizen(email);
  await fetch((await findAuthLink(email)).oobLink);
  act(() => app.device.controls.setForeground(true));

  await waitFor(async () =>
    expect(
      await remoteCommands.listDocuments({
        collection: 'users',
        filters: [['email', '==', email]],
      }),
    ).toHaveLength(1),
  );
});

it('adds a mobile number to an e-mail account', async () => {
  await registerCitizen('mobile@example.test');
  await press('Add a mobile number');
  await requestOtp('+919844444444');
  await enterOtp('+919844444444');
  expect(await screen.findByText(/^\+91\s98444\s44444$/)).toBeOnTheScreen();
});

it('clears identityVerified when the name is edited', async () => {
  await remoteCommands.mergeDocument('users/citizen2', {
    identityVerified: true,
  });
  await startApp({ login: 'citizen2' });
  await press('Profile', 'tab');
  await press('Your details');
  await typeText('Full name', 'Ramesh Patil');
  await press('Save');
  await screen.findByText('Your details are saved');

  expect(await remoteCommands.readDocument('users/citizen2')).toMatchObject({
    name: 'Ramesh Patil',
    identityVerified: false,
  });
});

it('leaves nothing of a deleted account on the phone', async () => {
  const app = await registerCitizen('deleted@example.test');
  await press('Delete account');
  await press('Delete my account');
  await press('Yes, delete');
  await screen.findByText('Your account is deleted');

  expect(JSON.stringify([...app.device.controls.storedItems])).not.toMatch(
    /arzi\/account|deleted@/,
  );
});

it('opens Arzi Desk for an official, in the tenant of their claims', async () => {
  await startApp({ variant: 'workflow' });
  await signInWithPassword(getLogin('mh-registrar').email, TEST_PASSWORD);
  await press('Profile', 'tab');
  expect(
    await screen.findByText('Government of Maharashtra'),
  ).toBeOnTheScreen();
});

it('tells an account with no role that Arzi Desk is for officials', async () => {
  await startApp({ variant: 'workflow', login: 'citizen' });
  expect(await screen.findByText('No role yet')).toBeOnTheScreen();
});
