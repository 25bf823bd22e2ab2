import { screen } from '@testing-library/react-native';
import { press, remoteCommands, resetServer, typeText } from './support';
import { completeESign } from './support/completeESign';
import { openTracker } from './support/openTracker';

const MESSAGE_LABEL = 'Message to the office';
const WORKING_HEADLINE = 'The office is working on it';

beforeEach(resetServer);

async function openReply(serviceId, flaggedKeys) {
  const { id } = await remoteCommands.createApplication({
    serviceId,
    until: 'scrutiny',
  });
  await remoteCommands.actOnApplication(id, {
    action: 'return',
    comment: 'Please check this.',
    flaggedKeys,
  });
  const app = await openTracker(id);
  await press('Reply');
  await screen.findByLabelText(MESSAGE_LABEL);
  return { app, path: `applications/${id}` };
}

it('sends a corrected answer back to the same step', async () => {
  const { path } = await openReply('mh-domicile', ['village']);
  await typeText(/Village/, 'Lonikand');
  await press('Send reply');
  await screen.findByText(WORKING_HEADLINE);
  expect(await remoteCommands.readDocument(path)).toMatchObject({
    currentStepId: 'scrutiny',
    data: { village: 'Lonikand' },
  });
});

it('refuses a reply with no change and no message', async () => {
  await openReply('mh-domicile', ['village']);
  await press('Send reply');
  expect(await screen.findByText(/Change an answer above/)).toBeVisible();
});

it('asks for a new e-signature when a signed answer changes', async () => {
  const { app, path } = await openReply('mh-income', ['village']);
  const { signatureId } = await remoteCommands.readDocument(path);
  await typeText(/Village/, 'Lonikand');
  await press('E-sign and send');
  await completeESign(app.device);
  await screen.findByText(WORKING_HEADLINE);
  expect((await remoteCommands.readDocument(path)).signatureId).not.toBe(
    signatureId,
  );
});

it('keeps typed answers across a restart', async () => {
  const { app } = await openReply('mh-domicile', ['village']);
  await typeText(/Village/, 'Lonikand');
  await typeText(MESSAGE_LABEL, 'We moved last year.');
  await app.restart();
  await press('Reply');
  expect(await screen.findByDisplayValue('Lonikand')).toBeVisible();
  expect(screen.getByDisplayValue('We moved last year.')).toBeVisible();
});

it('queues a reply offline and sends it on reconnection', async () => {
  const { app } = await openReply('mh-domicile', []);
  await app.goOffline();
  await typeText(MESSAGE_LABEL, 'The details are correct.');
  await press('Send reply');
  expect(await screen.findByText('Reply waiting to send')).toBeVisible();
  await app.goOnline();
  expect(await screen.findByText(WORKING_HEADLINE)).toBeVisible();
});

it('moves on after a planned citizen step', async () => {
  const { id } = await remoteCommands.createApplication({
    serviceId: 'mh-fire',
    until: 'confirmation',
  });
  await openTracker(id);
  await press('Reply');
  await typeText(/^Inspection date/, '01/01/2099');
  await typeText(/Mobile number at the site/, '98765 43210');
  await press('Send reply');
  await screen.findByText(WORKING_HEADLINE);
  expect(await remoteCommands.readDocument(`applications/${id}`)).toMatchObject(
    {
      completedStepIds: ['schedule', 'confirmation'],
      data: { siteContact: '+919876543210' },
    },
  );
});
