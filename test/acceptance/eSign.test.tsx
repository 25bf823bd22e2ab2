import { act, screen, waitFor } from '@testing-library/react-native';
import { dropNextResponse, press, resetServer } from './support';
import { completeESign } from './support/completeESign';
import {
  createTask,
  openTaskByLink,
  readApplication,
  startDesk,
  waitForApplication,
} from './support/desk';

const signedApproval = {
  decision: { outcome: 'approved', signatureId: expect.any(String) },
};

let app;
let task;
beforeAll(resetServer);
beforeEach(async () => {
  task = await createTask('caste', 'Sunita Pawar', { until: 'decision' });
  app = await startDesk('subDivisionalOfficer');
  await openTaskByLink(app, task);
});

it('sends nothing when the signer leaves the page unsigned', async () => {
  await press('E-sign and approve');
  await completeESign(app.device, 'started');

  await waitFor(() =>
    expect(
      screen.queryByRole('heading', { name: 'E-sign' }),
    ).not.toBeOnTheScreen(),
  );
  expect((await readApplication(task)).decision).toBeNull();
});

it('starts a new session after a failure at the provider', async () => {
  await press('E-sign and approve');
  await completeESign(app.device, 'failed');
  await press('Retry');
  await completeESign(app.device);

  await waitForApplication(task, signedApproval);
});

it('asks again after a lost confirmation, without a second signing', async () => {
  await press('E-sign and approve');
  dropNextResponse('confirmESign');
  await completeESign(app.device);
  await press('Retry');

  await waitForApplication(task, signedApproval);
});

it('opens the page once the connection returns', async () => {
  await app.goOffline();
  await press('E-sign and approve');
  await screen.findByText(/Signing needs a connection/);
  await app.goOnline();
  await completeESign(app.device);

  await waitForApplication(task, signedApproval);
});

it('says so when the page does not load', async () => {
  await press('E-sign and approve');
  await waitFor(() => app.device.controls.getWebPageUrl());
  act(() => app.device.controls.failWebPage(new Error('Timeout')));

  expect(screen.getByText(/The signing page did not open/)).toBeOnTheScreen();
});
