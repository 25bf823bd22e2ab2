import { screen } from '@testing-library/react-native';
import {
  holdNextRequest,
  press,
  remoteCommands,
  resetServer,
  startApp,
} from './support';
import {
  fillBirthForm,
  openApplyScreen,
  submitReview,
} from './support/applySteps';
import { createTask, startDesk } from './support/desk';

beforeEach(resetServer);

/** Presses Submit and then Back. Resolves to the function that lets the request through. */
async function leavePendingSubmit() {
  const app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
  await fillBirthForm(app);
  const releaseRequest = holdNextRequest('submitApplication');
  await submitReview();
  await press('Back');
  return releaseRequest;
}

test('Back during a submit shows that it waits, instead of the editable form', async () => {
  await leavePendingSubmit();

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a submit that was left with Back is still acknowledged', async () => {
  const releaseRequest = await leavePendingSubmit();
  await screen.findByText('Waiting to send');

  releaseRequest();

  expect(await screen.findByText(/^MH-BIRTH-\d{4}-0000001$/)).toBeOnTheScreen();
});

test('a decision that is refused after the official has left the task stays, with its reason', async () => {
  const task = await createTask('birth', 'Aarav Naik');
  await startDesk('registrar');
  await press(/Aarav Naik/);
  const releaseRequest = holdNextRequest('decideApplication');
  await press('Approve');
  await press('Back');
  await remoteCommands.actOnApplication(task.id, {
    action: 'reject',
    comment: 'Not in the register',
  });

  releaseRequest();
  await press('View');

  expect(
    await screen.findByText('Someone else has just acted on this application.'),
  ).toBeOnTheScreen();
});
