import type { Payment } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { KeyValueList, ReferenceCard } from '../../../components';
import { useCopyText } from '../../../hooks/useCopyText';
import { useFormat } from '../../../i18n';
import { useGatewayName } from './useGatewayName';

interface Props {
  payment: Payment;
  /** Rows that say what is paid for. */
  subjectRows?: { label: string; value: string }[];
}

export function PaymentDetails({ payment, subjectRows = [] }: Props) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const copyText = useCopyText();
  const gatewayName = useGatewayName(payment);
  const isChallan = payment.gatewayKind === 'treasury';

  return (
    <ReferenceCard
      label={t(isChallan ? 'details.challan' : 'details.reference')}
      reference={payment.gatewayRef}
      onCopy={() => copyText(payment.gatewayRef)}
    >
      <KeyValueList
        rows={[
          ...subjectRows,
          { label: t('details.method'), value: gatewayName },
          {
            label: t('details.time'),
            value: format.dateTime(payment.updatedAt),
          },
          {
            label: t('details.amount'),
            value: format.money(payment.amountPaise),
            isTotal: true,
          },
        ]}
      />
    </ReferenceCard>
  );
}
