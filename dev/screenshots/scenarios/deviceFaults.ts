import type { Scenario } from '../scenario';
import { createScreenDriver } from '../screenDriver';

const CITIZEN = { variant: 'citizen', login: 'citizen', tenant: 'mh' } as const;

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'permissions-denied',
    async run(context) {
      const app = createScreenDriver(context);
      await context.open({ ...CITIZEN, fault: 'permissions-denied' });
      await app.openTab('alerts');
      await app.captureOnText('alerts:denied.message', 'alerts-denied');
      await app.press('common:tabs.scan');
      await app.captureOnText('verify:denied.title', 'scan-denied');
    },
  },
  {
    name: 'crash',
    async run(context) {
      const app = createScreenDriver(context);
      await context.open({ ...CITIZEN, fault: 'scanner-crash' });
      await app.press('common:tabs.scan');
      await app.captureOnText('account:crash.title', 'crash');
    },
  },
];
