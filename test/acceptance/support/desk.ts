import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { remoteCommands } from '../../../dev/commands/remoteCommands';
import { startApp } from './startApp';

const DAY_MS = 24 * 60 * 60_000;

/** Submits an application for `name`, `ageDays` ago, and moves it to step `until`. */
export function createTask(slug, name, { ageDays = 0, ...options } = {}) {
  return remoteCommands.createApplication({
    serviceId: `mh-${slug}`,
    at: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
    ...options,
    values: {
      [slug === 'birth' ? 'childName' : 'fullName']: name,
      ...(slug === 'birth' && { dateOfBirth: '2025-06-01' }),
      ...options.values,
    },
  });
}

export function startDesk(role, options = {}) {
  return startApp({ variant: 'workflow', login: `mh-${role}`, ...options });
}

export async function openTaskByLink(app, { id }) {
  await screen.findByRole('heading', { name: 'Tasks' });
  act(() => app.device.controls.openLink(`arzidesk://tasks/${id}`));
  await screen.findByRole('tab', { name: 'History' });
}

export function readApplication({ id }) {
  return remoteCommands.readDocument(`applications/${id}`);
}

export function waitForApplication(application, expectedFields) {
  return waitFor(async () =>
    expect(await readApplication(application)).toMatchObject(expectedFields),
  );
}

/** Calls a workflow callable as `uid` on the application's current revision. */
export async function callOnApplication(uid, name, application, fields) {
  const { id, revision } = await readApplication(application);
  const response = await remoteCommands.callAs(uid, name, {
    idempotencyKey: randomUUID(),
    applicationId: id,
    expectedRevision: revision,
    ...fields,
  });
  return response.application;
}

/** The application numbers on screen, from the top. */
function listShownNumbers() {
  return screen
    .queryAllByText(/^MH-[A-Z-]+-\d{4}-\d{7}/)
    .map(text => text.props.children.split(' ')[0]);
}

export function waitForShownTasks(expectedTasks) {
  return waitFor(() =>
    expect(listShownNumbers()).toEqual(expectedTasks.map(task => task.number)),
  );
}
