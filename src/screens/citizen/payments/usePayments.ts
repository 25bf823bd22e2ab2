import {
  createApplicationPaymentsQuery,
  paymentSchema,
  tenantSchema,
  type Application,
} from '@arzi/domain';
import { useLiveDocument, useLiveQuery } from '../../../hooks';

/** Every attempt to pay the application's fee, newest first. */
export function usePayments({ id, paymentId }: Application) {
  return useLiveQuery(
    paymentId === null ? null : createApplicationPaymentsQuery(id),
    paymentSchema,
    { pageSize: Infinity },
  );
}

/** The tenant that takes the payment, which need not be the selected one. */
export function usePayee(tenantId: string | undefined) {
  return useLiveDocument(
    tenantId === undefined ? null : `tenants/${tenantId}`,
    tenantSchema,
    { isPublic: true },
  );
}
