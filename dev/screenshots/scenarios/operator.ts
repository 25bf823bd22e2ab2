import { WALLET_GATEWAY_ID, startPaymentContract } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import {
  captureOnText,
  getSandboxButton,
  openPayment,
  openTracker,
  press,
  pressPay,
} from '../paymentSteps';
import type { Scenario, ScenarioContext } from '../scenario';

function pressKey(context: ScenarioContext, key: string) {
  return press(context, context.t(key));
}

function fill({ page, t }: ScenarioContext, key: string, text: string) {
  return page.getByLabel(t(key), { exact: true }).last().fill(text);
}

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

export const scenarios: Scenario[] = [
  {
    name: 'operator-wallet',
    async run(context) {
      await drainWallet();
      const application = await openPayment(context, SHOP_WALK_IN);
      await captureOnText(
        context,
        'payments:wallet.tooLow',
        'operator-low-balance',
      );
      await pressKey(context, 'payments:wallet.topUp');
      await pressKey(context, 'operator:topUp.submit');
      await context.capture('operator-top-up-invalid');
      await press(context, '₹2,000');
      await context.capture('operator-top-up');
      await press(context, context.t('payments:pay', { amount: '₹2,000' }));
      await getSandboxButton(context, 'pay').click();
      await captureOnText(
        context,
        'operator:topUp.done',
        'operator-top-up-done',
      );
      await pressKey(context, 'common:done');
      await pressPay(context, 'payments:pay', application);
      await captureOnText(context, 'payments:paid.title', 'operator-paid');
      await openServiceCentre(context);
      await pressKey(context, 'operator:statement.title');
      await captureOnText(
        context,
        'operator:statement.closing',
        'operator-statement',
      );
      await pressKey(context, 'operator:statement.previousDay');
      await captureOnText(
        context,
        'operator:statement.emptyTitle',
        'operator-statement-empty',
      );
    },
  },
  {
    name: 'operator-home',
    async run(context) {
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
      await captureOnText(context, 'operator:print.output', 'operator-home');
      await selectTab(context, 'operator:tabs.ready');
      await captureOnText(context, 'operator:print.output', 'operator-ready');
      await context.page
        .getByRole('button', {
          name: context.t('operator:handover.action'),
          exact: true,
        })
        .first()
        .click();
      await captureOnText(
        context,
        'operator:handover.title',
        'operator-handover',
      );
      await pressKey(context, 'operator:handover.confirm');
      await context.page
        .getByText(context.t('operator:handover.done'))
        .waitFor();
      await selectTab(context, 'operator:tabs.handedOver');
      await context.page
        .getByText(/^MH-BIRTH/)
        .first()
        .waitFor();
      await context.capture('operator-handed-over');
      await fill(context, 'operator:search', 'Zubin');
      await captureOnText(
        context,
        'operator:noMatches.title',
        'operator-no-match',
      );
    },
  },
  {
    name: 'operator-empty',
    async run(context) {
      await openServiceCentre(context, 'tn');
      await captureOnText(context, 'operator:empty.all', 'operator-empty');
    },
  },
  {
    name: 'operator-collection',
    async run(context) {
      const application = await remoteCommands.createApplication({
        serviceId: 'mh-birth',
        until: 'decided',
      });
      await remoteCommands.runJobs();
      await remoteCommands.mergeDocument(`applications/${application.id}`, {
        deliveryMode: 'kiosk',
      });
      await openTracker(context, application);
      const code = await context.page.getByText(/^\d{8}$/).innerText();
      await context.capture('operator-collection-code');
      await openServiceCentre(context);
      await selectTab(context, 'operator:tabs.ready');
      await pressKey(context, 'operator:collection.open');
      await fill(context, 'operator:collection.number', application.number);
      await fill(context, 'operator:collection.code', '00000000');
      await pressKey(context, 'operator:collection.submit');
      await captureOnText(
        context,
        'operator:collection.refused',
        'operator-collection-refused',
      );
      await fill(context, 'operator:collection.code', code);
      await pressKey(context, 'operator:collection.submit');
      await captureOnText(
        context,
        'operator:collection.found',
        'operator-collection',
      );
    },
  },
  {
    name: 'operator-claim',
    async run(context) {
      await context.open({
        variant: 'citizen',
        login: 'citizen2',
        tenant: 'mh',
      });
      await selectTab(context, 'common:tabs.profile');
      await pressKey(context, 'account:profile.claim');
      await fill(context, 'operator:claim.code', '4821 0093');
      await context.capture('claim');
      await pressKey(context, 'operator:claim.submit');
      await captureOnText(context, 'errors:claim-refused', 'claim-refused');
    },
  },
];
