import { screen, waitFor } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import {
  attachPhoto,
  fillBirthForm,
  fillChildPage,
  fillParentsPage,
  listRemoteDrafts,
  openApplyScreen,
  submitReview,
  waitForRemoteDraft,
} from './support/applySteps';

const NAME_LABEL = "Child's full name";
let app;

function listStoredDrafts() {
  return [...app.device.controls.storedItems]
    .filter(([key]) => key.includes('/draft/'))
    .map(([, text]) => text);
}

async function resumeDraft() {
  await openApplyScreen(app, 'mh-birth');
  await press('Resume');
  return screen.findByLabelText(NAME_LABEL);
}

beforeEach(async () => {
  await resetServer();
  app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
});

test('restores the draft after the process is killed with the camera open', async () => {
  await fillChildPage();
  await fillParentsPage();
  await press('Camera: Hospital report');
  await screen.findByRole('button', { name: 'Take photo' });
  await app.restart();

  expect(await resumeDraft()).toHaveDisplayValue('Aarav Kulkarni');
});

test('leaves a draft unchanged when it is reopened and closed', async () => {
  await typeText(NAME_LABEL, 'Aarav');
  await waitForRemoteDraft({ childName: 'Aarav' });
  await screen.findByLabelText('Saved to your account');
  const storedDrafts = listStoredDrafts();
  await app.restart();
  await resumeDraft();
  await press('Back');

  await screen.findByRole('button', { name: 'Apply' });
  expect(listStoredDrafts()).toEqual(storedDrafts);
});

test('keeps no draft of a form that was only looked at', async () => {
  await screen.findByLabelText(NAME_LABEL);
  await press('Back');
  await press('Apply');

  expect(await screen.findByLabelText(NAME_LABEL)).toBeOnTheScreen();
});

test('Start new opens an empty form and keeps the draft', async () => {
  await typeText(NAME_LABEL, 'Aarav');
  await press('Back');
  await press('Apply');
  await press('Start new');

  expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  expect(listStoredDrafts()).toHaveLength(2);
});

test('resumes a draft on another phone', async () => {
  await typeText(NAME_LABEL, 'Aarav');
  await waitForRemoteDraft({ childName: 'Aarav' });
  app = await startApp({ login: 'citizen' });
  await waitFor(() => expect(listStoredDrafts()).toHaveLength(1));

  expect(await resumeDraft()).toHaveDisplayValue('Aarav');
});

test('keeps both versions when two phones change one draft', async () => {
  await typeText(NAME_LABEL, 'Aarav');
  const { id, revision } = await waitForRemoteDraft({ childName: 'Aarav' });
  await screen.findByLabelText('Saved to your account');
  await app.goOffline();
  await typeText(NAME_LABEL, 'From this phone');
  await remoteCommands.mergeDocument(`users/citizen/drafts/${id}`, {
    values: { childName: 'From the other phone' },
    revision: revision + 1,
    writerId: 'other-phone',
  });
  await app.goOnline();

  await screen.findByText('Changed on two phones');
  await waitFor(
    async () => {
      const drafts = await listRemoteDrafts();
      expect(drafts.map(draft => draft.values.childName).sort()).toEqual([
        'From the other phone',
        'From this phone',
      ]);
    },
    { interval: 500 },
  );
});

test('discarding removes the draft from the account and its file from the phone', async () => {
  await fillChildPage();
  await fillParentsPage();
  await attachPhoto(app, 'Hospital report');
  await waitForRemoteDraft({ hospitalReport: { contentType: 'image/jpeg' } });
  await app.restart();
  await openApplyScreen(app, 'mh-birth');
  await press('Discard draft');
  await press('Discard');

  await waitFor(async () => expect(await listRemoteDrafts()).toEqual([]), {
    interval: 500,
  });
  expect(await app.device.files.listNames()).toEqual([]);
});

test('submitting removes the draft from the phone and the account', async () => {
  await fillBirthForm(app);
  await waitForRemoteDraft({ childName: 'Aarav Kulkarni' });
  await submitReview();
  await screen.findByText('Application submitted');

  await waitFor(() => expect(listStoredDrafts()).toEqual([]));
  expect(await listRemoteDrafts()).toEqual([]);
});

test('opens sixty drafts with photos, each in a small row of its own', async () => {
  await fillBirthForm(app);
  await waitForRemoteDraft({ hospitalReport: { contentType: 'image/jpeg' } });
  await app.goOffline();
  const { storedItems } = app.device.controls;
  const [key, text] = [...storedItems].find(([name]) =>
    name.includes('/draft/'),
  );
  const { id } = JSON.parse(text);
  for (let index = 1; index < 60; index++) {
    storedItems.set(`${key}-${index}`, text.replaceAll(id, `${id}-${index}`));
  }
  await app.restart();
  await openApplyScreen(app, 'mh-birth');
  await screen.findByText('Start new');

  expect(screen.getAllByText('Aarav Kulkarni')).toHaveLength(60);
  expect(text.length).toBeLessThan(2000);
});
