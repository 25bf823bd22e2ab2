import type { Payment } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { usePayee } from './usePayments';

/** The tenant's name for the payment's gateway, or a generic one when it no longer offers it. */
export function useGatewayName(payment: Payment): string {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const gateway = usePayee(payment.tenantId).data?.gateways.find(
    ({ id }) => id === payment.gateway,
  );
  return (
    format.localize(gateway?.name) || t(`methods.${payment.gatewayKind}.name`)
  );
}
