import { screen, waitFor } from '@testing-library/react-native';
import { press, resetServer, startApp, typeText } from './support';
import {
  fillBirthForm,
  listApplications,
  listRemoteDrafts,
  openApplyScreen,
  submitReview,
} from './support/applySteps';

beforeEach(resetServer);

async function startWalkIn(serviceId) {
  const app = await startApp({ login: 'mh-operator' });
  await openApplyScreen(app, serviceId);
  await press(/Walk-in applicant/);
  await typeText('Full name', 'Sunita Pawar');
  await typeText('Mobile number', '९८७६५ ४३२१०');
  await typeText('Date of birth', '2/7/1975');
  await press('Female', 'radio');
  await press('Office', 'radio');
  await press('Continue');
  return app;
}

async function submitWalkIn() {
  const app = await startWalkIn('mh-birth');
  await fillBirthForm(app);
  await submitReview();
  await screen.findByText(/^MH-BIRTH-/);
  return app;
}

test("records the walk-in's mobile number and the mode", async () => {
  await submitWalkIn();

  expect(await listApplications()).toMatchObject([
    {
      mode: 'office',
      applicantUid: null,
      applicantName: 'Sunita Pawar',
      applicantMobile: '+919876543210',
    },
  ]);
});

test('keeps no draft or file of the walk-in after submit', async () => {
  const app = await submitWalkIn();

  await waitFor(() => {
    const keys = [...app.device.controls.storedItems.keys()];
    expect(keys.filter(key => key.includes('/draft/'))).toEqual([]);
  });
  expect(await listRemoteDrafts('mh-operator')).toEqual([]);
  expect(await app.device.files.listNames()).not.toContainEqual(
    expect.stringMatching(/\.jpg$/),
  );
});

test("prefills the walk-in's details, not the operator's", async () => {
  await startWalkIn('mh-income');
  await screen.findByText('Personal details');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sunita Pawar');
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '+91 98765 43210',
  );
});
