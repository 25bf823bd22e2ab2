import { openAppLink } from '../openAppLink';
import type { Scenario } from '../scenario';
import { createScreenDriver } from '../screenDriver';

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'applications-unavailable',
    async run(context) {
      const { open, page, t, capture } = context;
      const driver = createScreenDriver(context);
      await open({ variant: 'citizen', login: 'tn-designer', tenant: 'tn' });
      await driver.openTab('applications');
      await driver.captureOnText(
        'tracking:list.empty.all.title',
        'applications-empty',
      );

      await driver.stallFirestore();
      await page
        .getByRole('tab', { name: t('tracking:list.groups.finished') })
        .click();
      await page.getByLabel(t('common:loading')).last().waitFor();
      await capture('applications-loading');

      await page.context().setOffline(true);
      await page.unrouteAll();
      await driver.captureOnText('common:retry', 'applications-error');
    },
  },
  {
    name: 'tracker-unavailable',
    async run(context) {
      await openAppLink(context, 'applications/unknown');
      await createScreenDriver(context).captureOnText(
        'common:retry',
        'tracker-error',
      );
    },
  },
];
