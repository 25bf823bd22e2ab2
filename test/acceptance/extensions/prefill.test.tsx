import { fireEvent, screen } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from '../support';
import {
  attachPhoto,
  fillAddress,
  fillBirthForm,
  listApplications,
  openApplyScreen,
  submitReview,
} from '../support/applySteps';

beforeEach(resetServer);

async function openDomicileForm() {
  await press('Yes', 'radio');
  await press('Continue');
  await typeText('Place of birth', 'Pune');
  await press('Continue');
  await typeText('Years lived in Maharashtra', '30');
}

test('a second application needs no personal detail typed and no document uploaded again', async () => {
  const firstApp = await startApp({ login: 'citizen' });
  await openApplyScreen(firstApp, 'mh-domicile');
  await openDomicileForm();
  await fillAddress();
  await attachPhoto(firstApp, 'Address proof');
  await attachPhoto(firstApp, 'Residence proof');
  await press('Continue');
  await submitReview();
  await screen.findByText(/-0000001$/);

  await openApplyScreen(await startApp({ login: 'citizen' }), 'mh-domicile');
  await press('Start new');
  await openDomicileForm();
  await press('Continue');
  await press('Use: Address proof');
  await press('Use: Residence proof');
  await press('Continue');
  await submitReview();
  await screen.findByText(/-0000002$/);

  const [first, second] = await listApplications();
  expect(second.data).toEqual(first.data);
});

test('attaches an issued certificate with one tap', async () => {
  const issued = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
    until: 'decided',
  });
  await remoteCommands.runJobs();
  const app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-domicile');
  await openDomicileForm();
  await fillAddress();
  await attachPhoto(app, 'Address proof');
  await press(/^Birth certificate · /i);
  await press('Continue');
  await submitReview();
  await screen.findByText(/^MH-DOMICILE-/);

  const applications = await listApplications();
  const { documentIds } = applications.find(({ id }) => id === issued.id);
  const { data } = applications.find(({ id }) => id !== issued.id);
  expect(data.residenceProof.id).toBe(documentIds.output);
});

test('warns of an open application for the same service', async () => {
  const { number } = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
  });
  await openApplyScreen(await startApp({ login: 'citizen' }), 'mh-birth');

  expect(
    await screen.findByText(new RegExp(`${number} for .* is still open`)),
  ).toBeOnTheScreen();
});

test('fills the form from a beneficiary saved on the review', async () => {
  const app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
  await fillBirthForm(app);
  await press('Save');
  await screen.findByText('Aarav Kulkarni is saved');
  await app.restart();
  await openApplyScreen(app, 'mh-income');
  fireEvent.press(await screen.findByText('Aarav Kulkarni'));

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(
    '01/02/2022',
  );
});

test('adds and removes a beneficiary from Profile', async () => {
  await startApp({ login: 'citizen' });
  await press('Profile', 'tab');
  await press('Saved people');
  await press('Add a person');
  await typeText('Full name', 'Kamala Kulkarni');
  await typeText('Date of birth', '05.06.1955');
  await press('Female', 'radio');
  await press('Save');
  await press(/Kamala Kulkarni/);
  await press('Remove this person');
  await press('Remove');

  expect(await screen.findByText('Nobody saved yet')).toBeOnTheScreen();
});
