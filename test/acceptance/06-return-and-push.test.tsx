import { act, screen } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import { waitForApplication } from './support/desk';
import { waitForPushToken, waitForShownNotification } from './support/push';

const COMMENT = 'The hospital record is too blurred to read.';

beforeAll(resetServer);

it('pushes a return to the applicant, raises the query and enables Reply', async () => {
  const application = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
    values: { childName: 'Aarav Kulkarni' },
  });
  const applicantApp = await startApp({ login: 'citizen' });
  await waitForPushToken('citizen');

  await startApp({ variant: 'workflow', login: 'mh-registrar' });
  await press(/Aarav Kulkarni/);
  await press('Return to citizen');
  await typeText('What must the applicant do?', COMMENT);
  await press('Return application');
  await waitForApplication(application, { status: 'query_raised' });

  await applicantApp.restart();
  const push = await waitForShownNotification(applicantApp, 'Reply needed');
  act(() => applicantApp.device.controls.pressNotification(push.id));

  expect(push.body).toContain('Aarav Kulkarni');
  expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reply' })).toBeEnabled();
});
