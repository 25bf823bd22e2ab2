import { remoteCommands } from '../../commands/remoteCommands';
import { openAppLink } from '../openAppLink';
import type { Scenario } from '../scenario';

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'services',
    async run({ open, page, t, capture }) {
      await remoteCommands.createApplication({ serviceId: 'mh-domicile' });
      await open({ variant: 'citizen', login: 'citizen', tenant: 'mh' });
      await page.getByText(t('catalogue:notice.paymentDue')).waitFor();
      await capture('services');

      const searchField = page.getByLabel(t('catalogue:searchServices'));
      await searchField.fill('दाखला');
      await capture('services-search');
      await searchField.fill('spaceship');
      await page.getByText(t('catalogue:noMatches.title')).waitFor();
      await capture('services-no-matches');

      await searchField.fill('');
      await page.context().setOffline(true);
      await page.getByText(t('common:offline')).first().waitFor();
      await capture('services-offline');
    },
  },
  {
    name: 'service-detail',
    async run(context) {
      const { page, t, capture } = context;
      await openAppLink(context, 'services/mh-income');
      await page.getByText(t('catalogue:keepReady')).waitFor();
      await capture('service-detail');
      await page
        .getByText(t('catalogue:output.description'))
        .scrollIntoViewIfNeeded();
      await capture('service-detail-steps');

      await openAppLink(context, 'services/mh-unknown');
      await page.getByText(t('errors:not-found')).waitFor();
      await capture('service-detail-missing');

      await openAppLink(context, 'services/mh-caste');
      await page.getByText(t('catalogue:keepReady')).waitFor();
      await capture('service-detail-in-person');

      await remoteCommands.mergeDocument('services/mh-caste', {
        active: false,
      });
      try {
        await page.getByText(t('catalogue:inactive.title')).waitFor();
        await capture('service-detail-inactive');
      } finally {
        await remoteCommands.mergeDocument('services/mh-caste', {
          active: true,
        });
      }
    },
  },
];
