import { openAppLink } from '../openAppLink';
import type { Scenario, ScenarioContext } from '../scenario';

function selectTab({ page, t }: ScenarioContext, key: string) {
  return page.getByRole('tab', { name: t(key) }).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'applications-unavailable',
    async run(context) {
      const { open, page, t, capture } = context;
      await open({ variant: 'citizen', login: 'tn-designer', tenant: 'tn' });
      await selectTab(context, 'common:tabs.applications');
      await page.getByText(t('tracking:list.empty.all.title')).waitFor();
      await capture('applications-empty');

      // A handler that never answers leaves every new query pending.
      await page.route(/google\.firestore/, () => {});
      await selectTab(context, 'tracking:list.groups.finished');
      await page.getByLabel(t('common:loading')).last().waitFor();
      await capture('applications-loading');

      await page.context().setOffline(true);
      await page.unrouteAll();
      await page.getByRole('button', { name: t('common:retry') }).waitFor();
      await capture('applications-error');
    },
  },
  {
    name: 'tracker-unavailable',
    async run(context) {
      const { page, t, capture } = context;
      await openAppLink(context, 'applications/unknown');
      await page.getByRole('button', { name: t('common:retry') }).waitFor();
      await capture('tracker-error');
    },
  },
];
