import { POLLING_DURATION_MS, type Application } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import { createPaymentDriver } from '../paymentDriver';
import type { Scenario } from '../scenario';

async function readPaymentId({ id }: Application): Promise<string> {
  return (await remoteCommands.readDocument(`applications/${id}`))?.paymentId;
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'payment-retry',
    async run(context) {
      const driver = createPaymentDriver(context);
      const application = await driver.openPayment({ serviceId: 'mh-shop' });
      await context.capture('payment');
      await driver.pressPay('payments:pay', application);
      await driver.getSandboxButton('cancel').waitFor();
      await context.capture('payment-gateway');
      await driver.getSandboxButton('cancel').click();
      await driver.captureOnText('payments:failed.cancelled', 'payment-failed');
      const cancelledId = await readPaymentId(application);
      await driver.pressPay('payments:retry', application);
      await driver.getSandboxButton('pay').click();
      await driver.captureOnText('payments:paid.viewReceipt', 'payment-paid');
      await remoteCommands.answerPayment(cancelledId, 'pay', {
        sendsCallback: true,
      });
      await context.page.getByText(/RFD-/).last().waitFor();
      await context.capture('payment-refunded');
    },
  },
  {
    name: 'payment-pending',
    async run(context) {
      const driver = createPaymentDriver(context);
      const application = await driver.openPayment({ serviceId: 'mh-shop' });
      await driver.pressPay('payments:pay', application);
      await driver.getSandboxButton('pay').waitFor();
      await driver.press('common:back');
      await driver.captureOnText(
        'payments:open.unfinished.title',
        'payment-unfinished',
      );
      await driver.press('payments:open.unfinished.action');
      await driver.getSandboxButton('stayPending').click();
      await driver.captureOnText(
        'payments:open.pending.title',
        'payment-pending',
      );
      await remoteCommands.mergeDocument(
        `payments/${await readPaymentId(application)}`,
        {
          updatedAt: new Date(
            Date.now() - 2 * POLLING_DURATION_MS,
          ).toISOString(),
        },
      );
      await driver.captureOnText(
        'payments:open.checkAgain',
        'payment-check-again',
      );
    },
  },
  {
    name: 'payment-challan',
    async run(context) {
      const driver = createPaymentDriver(context);
      const application = await driver.openPayment({ serviceId: 'mh-shop' });
      await context.page.getByRole('radio').last().click();
      await driver.pressPay('payments:pay', application);
      await driver.getSandboxButton('stayPending').click();
      await driver.captureOnText(
        'payments:open.challan.title',
        'payment-challan',
      );
      await driver.press('payments:cancel.action');
      await driver.captureOnText('payments:cancel.title', 'payment-cancel');
    },
  },
  {
    name: 'payment-offline',
    async run(context) {
      const driver = createPaymentDriver(context);
      const application = await driver.openPayment({ serviceId: 'mh-shop' });
      await context.page.context().setOffline(true);
      await context.page
        .getByText(context.t('common:offline'))
        .last()
        .waitFor();
      await driver.pressPay('payments:pay', application);
      await driver.captureOnText('payments:queued.title', 'payment-queued');
      await context.page.context().setOffline(false);
      await driver.captureOnText('outbox:payNow', 'payment-pay-now');
    },
  },
];
