import { remoteCommands } from '../commands/remoteCommands';
import type { ScenarioContext } from './scenario';
import { createScreenDriver } from './screenDriver';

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

export function createDeskDriver(context: ScenarioContext) {
  const { open, page } = context;
  const driver = createScreenDriver(context);
  return {
    ...driver,
    openQueue: (role: string) =>
      open({ variant: 'workflow', login: `mh-${role}`, tenant: 'mh' }),
    async openTask(name: string) {
      await page.getByRole('button', { name }).first().click();
      await driver.waitForText('tasks:facts.due');
    },
  };
}
