import { POLLING_DURATION_MS, type Application } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import {
  captureOnText,
  getSandboxButton,
  openPayment,
  press,
  pressPay,
} from '../paymentSteps';
import type { Scenario } from '../scenario';

async function readPaymentId({ id }: Application): Promise<string> {
  return (await remoteCommands.readDocument(`applications/${id}`))?.paymentId;
}

export const scenarios: Scenario[] = [
  {
    name: 'payment-retry',
    async run(context) {
      const application = await openPayment(context, { serviceId: 'mh-shop' });
      await context.capture('payment');
      await pressPay(context, 'payments:pay', application);
      await getSandboxButton(context, 'cancel').waitFor();
      await context.capture('payment-gateway');
      await getSandboxButton(context, 'cancel').click();
      await captureOnText(
        context,
        'payments:failed.cancelled',
        'payment-failed',
      );
      const cancelledId = await readPaymentId(application);
      await pressPay(context, 'payments:retry', application);
      await getSandboxButton(context, 'pay').click();
      await captureOnText(context, 'payments:paid.viewReceipt', 'payment-paid');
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
      const application = await openPayment(context, { serviceId: 'mh-shop' });
      await pressPay(context, 'payments:pay', application);
      await getSandboxButton(context, 'pay').waitFor();
      await press(context, context.t('common:back'));
      await captureOnText(
        context,
        'payments:open.unfinished.title',
        'payment-unfinished',
      );
      await press(context, context.t('payments:open.unfinished.action'));
      await getSandboxButton(context, 'stayPending').click();
      await captureOnText(
        context,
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
      await captureOnText(
        context,
        'payments:open.checkAgain',
        'payment-check-again',
      );
    },
  },
  {
    name: 'payment-challan',
    async run(context) {
      const application = await openPayment(context, { serviceId: 'mh-shop' });
      await context.page.getByRole('radio').last().click();
      await pressPay(context, 'payments:pay', application);
      await getSandboxButton(context, 'stayPending').click();
      await captureOnText(
        context,
        'payments:open.challan.title',
        'payment-challan',
      );
      await press(context, context.t('payments:cancel.action'));
      await captureOnText(context, 'payments:cancel.title', 'payment-cancel');
    },
  },
  {
    name: 'payment-offline',
    async run(context) {
      const application = await openPayment(context, { serviceId: 'mh-shop' });
      await context.page.context().setOffline(true);
      await context.page
        .getByText(context.t('common:offline'))
        .last()
        .waitFor();
      await pressPay(context, 'payments:pay', application);
      await captureOnText(context, 'payments:queued.title', 'payment-queued');
      await context.page.context().setOffline(false);
      await captureOnText(context, 'outbox:payNow', 'payment-pay-now');
    },
  },
];
