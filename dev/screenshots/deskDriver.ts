import { remoteCommands } from '../commands/remoteCommands';
import type { ScenarioContext } from './scenario';

const DAY_MS = 24 * 60 * 60_000;

/** An age above 60 days puts the task ahead of the seeded ones. */
export function createTask(
  slug: string,
  name: string,
  ageDays: number,
  until?: string,
  uid?: string,
) {
  return remoteCommands.createApplication({
    serviceId: `mh-${slug}`,
    at: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
    values:
      slug === 'birth'
        ? { childName: name, dateOfBirth: '2025-06-01' }
        : { fullName: name },
    until,
    uid,
  });
}

/** Finds Arzi Desk's controls by translation key, on the topmost screen. */
export function createDeskDriver({ open, page, t }: ScenarioContext) {
  const getButton = (key: string, values?: Record<string, unknown>) =>
    page.getByRole('button', { name: t(key, values), exact: true }).last();
  const getText = (key: string) =>
    page.getByText(t(key), { exact: true }).last();

  return {
    getButton,
    getText,
    press: (key: string, values?: Record<string, unknown>) =>
      getButton(key, values).click(),
    waitForText: (key: string) => getText(key).waitFor(),
    openQueue: (role: string) =>
      open({ variant: 'workflow', login: `mh-${role}`, tenant: 'mh' }),
    async openTask(name: string) {
      await page.getByRole('button', { name }).first().click();
      await getText('tasks:facts.due').waitFor();
    },
  };
}
