import { WALLET_GATEWAY_ID, startPaymentContract } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import { createPaymentDriver } from '../paymentDriver';
import type { Scenario, ScenarioContext } from '../scenario';

function selectTab({ page, t }: ScenarioContext, key: string) {
  return page.getByRole('tab', { name: t(key) }).click();
}

async function openServiceCentre(
  { open, page, t }: ScenarioContext,
  tenant = 'mh',
) {
  await open({ variant: 'citizen', login: `${tenant}-operator`, tenant });
  await page.getByText(t('operator:title'), { exact: true }).click();
}

const SHOP_WALK_IN = { serviceId: 'mh-shop', isWalkIn: true };

/** Pays shop licence fees until the wallet cannot pay another. */
async function drainWallet() {
  for (;;) {
    const { id, feePaise, submittedByUid } =
      await remoteCommands.createApplication(SHOP_WALK_IN);
    await remoteCommands.callAs(submittedByUid, startPaymentContract.name, {
      idempotencyKey: id,
      applicationId: id,
      gatewayId: WALLET_GATEWAY_ID,
    });
    const wallet = await remoteCommands.readDocument(
      `wallets/${submittedByUid}`,
    );
    if (wallet?.balancePaise < feePaise) {
      return;
    }
  }
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'operator-wallet',
    async run(context) {
      const driver = createPaymentDriver(context);
      await drainWallet();
      const application = await driver.openPayment(SHOP_WALK_IN);
      await driver.captureOnText(
        'payments:wallet.tooLow',
        'operator-low-balance',
      );
      await driver.press('payments:wallet.topUp');
      await driver.press('operator:topUp.submit');
      await context.capture('operator-top-up-invalid');
      await context.page.getByText('₹2,000', { exact: true }).click();
      await context.capture('operator-top-up');
      await driver.press('payments:pay', { amount: '₹2,000' });
      await driver.getSandboxButton('pay').click();
      await driver.captureOnText('operator:topUp.done', 'operator-top-up-done');
      await driver.press('common:done');
      await driver.pressPay('payments:pay', application);
      await driver.captureOnText('payments:paid.title', 'operator-paid');
      await openServiceCentre(context);
      await driver.press('operator:statement.title');
      await driver.captureOnText(
        'operator:statement.closing',
        'operator-statement',
      );
      await driver.press('operator:statement.previousDay');
      await driver.captureOnText(
        'operator:statement.emptyTitle',
        'operator-statement-empty',
      );
    },
  },
  {
    name: 'operator-home',
    async run(context) {
      const driver = createPaymentDriver(context);
      await remoteCommands.createApplication({
        serviceId: 'mh-domicile',
        isWalkIn: true,
        index: 3,
      });
      await remoteCommands.createApplication({
        serviceId: 'mh-birth',
        isWalkIn: true,
        until: 'decided',
      });
      await remoteCommands.runJobs();
      await openServiceCentre(context);
      await driver.captureOnText('operator:print.output', 'operator-home');
      await selectTab(context, 'operator:tabs.ready');
      await driver.captureOnText('operator:print.output', 'operator-ready');
      await context.page
        .getByRole('button', { name: context.t('operator:handover.action') })
        .first()
        .click();
      await driver.captureOnText(
        'operator:handover.title',
        'operator-handover',
      );
      await driver.press('operator:handover.confirm');
      await driver.waitForText('operator:handover.done');
      await selectTab(context, 'operator:tabs.handedOver');
      await context.page
        .getByText(/^MH-BIRTH/)
        .first()
        .waitFor();
      await context.capture('operator-handed-over');
      await driver.fill('operator:search', 'Zubin');
      await driver.captureOnText(
        'operator:noMatches.title',
        'operator-no-match',
      );
    },
  },
  {
    name: 'operator-empty',
    async run(context) {
      const driver = createPaymentDriver(context);
      await openServiceCentre(context, 'tn');
      await driver.captureOnText('operator:empty.all', 'operator-empty');
    },
  },
  {
    name: 'operator-collection',
    async run(context) {
      const driver = createPaymentDriver(context);
      const application = await remoteCommands.createApplication({
        serviceId: 'mh-birth',
        until: 'decided',
      });
      await remoteCommands.runJobs();
      await remoteCommands.mergeDocument(`applications/${application.id}`, {
        deliveryMode: 'kiosk',
      });
      await driver.openTracker(application);
      const code = await context.page.getByText(/^\d{8}$/).innerText();
      await context.capture('operator-collection-code');
      await openServiceCentre(context);
      await selectTab(context, 'operator:tabs.ready');
      await driver.press('operator:collection.open');
      await driver.fill('operator:collection.number', application.number);
      await driver.fill('operator:collection.code', '00000000');
      await driver.press('operator:collection.submit');
      await driver.captureOnText(
        'operator:collection.refused',
        'operator-collection-refused',
      );
      await driver.fill('operator:collection.code', code);
      await driver.press('operator:collection.submit');
      await driver.captureOnText(
        'operator:collection.found',
        'operator-collection',
      );
    },
  },
  {
    name: 'operator-claim',
    async run(context) {
      const driver = createPaymentDriver(context);
      await context.open({
        variant: 'citizen',
        login: 'citizen2',
        tenant: 'mh',
      });
      await driver.openTab('profile');
      await driver.press('account:profile.claim');
      await driver.fill('operator:claim.code', '4821 0093');
      await context.capture('claim');
      await driver.press('operator:claim.submit');
      await driver.captureOnText('errors:claim-refused', 'claim-refused');
    },
  },
];
