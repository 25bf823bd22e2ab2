import {
  startPaymentContract,
  type Application,
  type Payment,
  type RequestOf,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  useAction,
  useIsOnline,
  useOutbox,
  useOutboxItems,
  useServices,
} from '../../../hooks';
import { useFormat } from '../../../i18n';

/** Starts a payment, or while offline queues it for the user to confirm on reconnection. */
export function useStartPayment(
  application: Application,
  onStarted: (payment: Payment) => void,
) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const { callables } = useServices();
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const queuedItem = useOutboxItems(application.id).find(
    item => item.contractName === startPaymentContract.name,
  );

  const start = useAction(
    async (request: RequestOf<typeof startPaymentContract>) => {
      if (!isOnline) {
        const label = t('queued.label', {
          amount: format.money(application.feePaise),
          service: format.localize(application.serviceName),
        });
        await outbox.defer(startPaymentContract, request, {
          label,
          groupKey: application.id,
        });
        return;
      }
      const { payment } = await callables.call(startPaymentContract, request);
      onStarted(payment);
      if (queuedItem) {
        await outbox.discardItem(queuedItem);
      }
    },
  );
  return { ...start, isQueued: queuedItem !== undefined };
}
