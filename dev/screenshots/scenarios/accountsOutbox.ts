import { startPaymentContract } from '@arzi/domain';
import type { OutboxItem } from '../../../src/stores/outbox/outboxItem';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

const ITEM_DEFAULTS = {
  formatVersion: 1 as const,
  createdAt: new Date().toISOString(),
  contractName: 'replyToQuery',
  request: { applicationId: 'sample' },
  label: 'Income certificate',
  groupKey: 'sample',
  files: [],
};

const ITEMS: OutboxItem[] = [
  {
    ...ITEM_DEFAULTS,
    id: 'refused',
    sequenceNumber: 1,
    status: 'refused',
    refusal: { code: 'revision-conflict', details: {} },
  },
  { ...ITEM_DEFAULTS, id: 'blocked', sequenceNumber: 2, status: 'pending' },
];

function storeItems({ page }: ScenarioContext, outboxItems: OutboxItem[]) {
  return page.addInitScript(items => {
    for (const item of items) {
      localStorage.setItem(
        `citizen/arzi/account/citizen/outbox/${item.id}`,
        JSON.stringify(item),
      );
    }
  }, outboxItems);
}

async function openOutbox({ open, page, t }: ScenarioContext) {
  await open({ variant: 'citizen', login: 'citizen', tenant: 'mh' });
  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
  await page.getByRole('button', { name: t('outbox:title') }).click();
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'outbox-empty',
    async run(context) {
      await openOutbox(context);
      await context.page.getByText(context.t('outbox:empty.title')).waitFor();
      await context.capture('outbox-empty');
    },
  },
  {
    name: 'outbox-items',
    async run(context) {
      const { page, t, capture } = context;
      await storeItems(context, ITEMS);
      await openOutbox(context);
      await page
        .getByText(t('outbox:state.refused'), { exact: true })
        .waitFor();
      await capture('outbox');
      await page.getByRole('button', { name: t('common:back') }).click();
      await capture('outbox-banner-refused');
      await page.context().setOffline(true);
      await page.getByText(t('common:offline')).last().waitFor();
      await capture('outbox-banner-offline');
    },
  },
  {
    name: 'outbox-pay-now',
    async run(context) {
      const app = createScreenDriver(context);
      await storeItems(context, [
        {
          ...ITEM_DEFAULTS,
          id: 'deferred',
          sequenceNumber: 1,
          status: 'deferred',
          contractName: startPaymentContract.name,
          label: context.t('payments:queued.label', {
            amount: '₹750',
            service: 'Shop licence',
          }),
        },
      ]);
      await openOutbox(context);
      await app.captureOnText('outbox:payNow', 'outbox-pay-now');
      await app.press('common:back');
      await app.captureOnText(
        'outbox:banner.backOnline',
        'outbox-banner-pay-now',
      );
    },
  },
];
