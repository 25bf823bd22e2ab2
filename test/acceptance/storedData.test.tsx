import { screen, waitFor } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import { openApplyScreen } from './support/applySteps';

const BIRTH_VERSION_KEY = 'arzi/public/cache/services/mh-birth/versions/1';

beforeEach(resetServer);

const listStoredKeys = app => [...app.device.controls.storedItems.keys()];

function listAccountValues(device) {
  return [...device.controls.storedItems]
    .filter(([key]) => key.startsWith('arzi/account/'))
    .map(([, value]) => value);
}

test('offline, the tracker opens for an application that was only seen in the list', async () => {
  const { beneficiary } = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
  });
  const app = await startApp({ login: 'citizen' });
  await waitFor(() => expect(listStoredKeys(app)).toContain(BIRTH_VERSION_KEY));
  await app.goOffline();
  await app.restart();

  await press('Applications', 'tab');
  await press(new RegExp(beneficiary.name));

  expect(
    await screen.findByRole('heading', { name: 'Progress' }),
  ).toBeOnTheScreen();
});

test('a draft opens from Applications after a start with no connection', async () => {
  const app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
  await typeText("Child's full name", 'Aarav');
  await app.goOffline();
  await app.restart();

  await press('Applications', 'tab');
  await press(/Aarav/);

  expect(await screen.findByLabelText("Child's full name")).toHaveDisplayValue(
    'Aarav',
  );
});

test("a handover removes the walk-in's answers and printed PDF from the operator's phone", async () => {
  const { id } = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
    isWalkIn: true,
  });
  await remoteCommands.actOnApplication(id);
  await remoteCommands.runJobs();
  const { device } = await startApp({ login: 'mh-operator' });
  await press(/Service centre/);
  await press('Ready', 'tab');
  await press(/^Print/);
  await waitFor(() => expect(device.controls.printedFiles).toHaveLength(1));

  await press('Hand over');
  await press('Record handover');

  await waitFor(async () => {
    expect(await device.files.listNames()).toEqual([]);
    expect(listAccountValues(device).join()).not.toContain('placeOfBirth');
  });
});
