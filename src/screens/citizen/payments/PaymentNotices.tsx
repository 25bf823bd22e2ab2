import type { Application, Payment } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormat } from '../../../i18n';
import { usePayments } from './usePayments';

export function FailureNotice({ payment }: { payment: Payment | undefined }) {
  const { t } = useTranslation('payments');
  return (
    payment?.failureReason && (
      <Notice
        tone="error"
        title={t('failed.title')}
        message={t(`failed.${payment.failureReason}`)}
      />
    )
  );
}

/** One notice for each capture that goes back to its payer. */
export function RefundNotices({ application }: { application: Application }) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const payments = usePayments(application).data ?? [];
  return payments.map(
    ({ id, status, amountPaise, gatewayKind, gatewayRef, refundRef }) =>
      (status === 'refunding' || status === 'refunded') && (
        <Notice
          key={id}
          tone="info"
          icon="arrow-undo-circle"
          title={t(`refund.${status}`, { amount: format.money(amountPaise) })}
          message={
            gatewayKind === 'wallet'
              ? t('refund.toWallet')
              : t('refund.toAccount', { reference: refundRef ?? gatewayRef })
          }
        />
      ),
  );
}
