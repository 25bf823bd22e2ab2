import { remoteCommands } from '../../commands/remoteCommands';
import type { Variant } from '../../preview/previewOptions';
import { openAppLink } from '../openAppLink';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

const DAY_MS = 24 * 60 * 60_000;
/** A login that no other scenario applies with, so its inbox starts empty. */
const LOGIN = 'mh-tenantAdmin';

async function openAlerts(
  { open, page, t }: ScenarioContext,
  variant: Variant,
  login: string,
) {
  await open({ variant, login, tenant: 'mh' });
  await page.getByRole('tab', { name: t('common:tabs.alerts') }).click();
}

function submitBirth(childName: string, ageDays: number) {
  return remoteCommands.createApplication({
    serviceId: 'mh-birth',
    uid: LOGIN,
    values: { childName, dateOfBirth: '2025-06-01' },
    at: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
  });
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'alerts-inbox',
    async run(context) {
      const app = createScreenDriver(context);
      const { page, t, capture } = context;
      await openAlerts(context, 'citizen', LOGIN);
      await page.getByText(t('alerts:empty.title')).waitFor();
      await capture('alerts-empty');

      await submitBirth('Ira Kulkarni', 3);
      const { id } = await submitBirth('Aarav Kulkarni', 1);
      await page.getByText(t('alerts:unreadCount', { total: 2 })).waitFor();
      await app.press('alerts:markAllRead');
      await page
        .getByText(t('alerts:unread'), { exact: true })
        .first()
        .waitFor({ state: 'detached' });
      await remoteCommands.actOnApplication(id, {
        action: 'return',
        comment: 'Please attach a clearer hospital record.',
      });
      await page.getByText(t('alerts:unreadCount', { total: 1 })).waitFor();
      await capture('alerts');

      await page.context().setOffline(true);
      await page.getByText(t('common:offline')).last().waitFor();
      await capture('alerts-offline');
    },
  },
  {
    name: 'alerts-subscriptions',
    async run(context) {
      const app = createScreenDriver(context);
      const { page, t, capture } = context;
      await openAlerts(context, 'citizen', LOGIN);
      await app.press('alerts:subscriptions.title');
      await page.getByText(t('alerts:subscriptions.emptyTitle')).waitFor();
      await capture('subscriptions-empty');

      const { id } = await submitBirth('Meera Kulkarni', 0);
      for (const [linkPath, bellKey] of [
        [`applications/${id}`, 'alerts:bell.change'],
        ['services/mh-income', 'alerts:bell.subscribe'],
      ] as const) {
        await openAppLink(context, linkPath, LOGIN);
        await app.press(bellKey);
        const smsSwitch = { name: t('alerts:channel.sms'), exact: true };
        await page.getByRole('switch', smsSwitch).click();
        await page
          .getByRole('switch', { ...smsSwitch, checked: true })
          .waitFor();
        await capture(`alerts-sheet-${linkPath.split('/')[0]}`);
      }

      await openAlerts(context, 'citizen', LOGIN);
      await app.press('alerts:subscriptions.title');
      await page
        .getByText(/Meera Kulkarni\s+MH-/)
        .last()
        .waitFor();
      await capture('subscriptions');
    },
  },
  {
    name: 'alerts-desk',
    async run(context) {
      const { page, t, capture } = context;
      await submitBirth('Kabir Naik', 4);
      await remoteCommands.runScheduledTasks('remindOfficials');
      await remoteCommands.runJobs();
      await openAlerts(context, 'workflow', 'mh-registrar');
      await page
        .getByText(t('alerts:unread'), { exact: true })
        .first()
        .waitFor();
      await capture('desk-alerts');
    },
  },
];
