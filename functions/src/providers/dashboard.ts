import { calendarDateSchema } from '@arzi/domain';
import { z } from 'zod';
import { callConnector, type ConnectorSettings } from './connector';

const countSchema = z.int().nonnegative();

const reportCountsOperation = {
  name: 'dashboard/transactions',
  request: z.object({
    tenantId: z.string(),
    date: calendarDateSchema,
    services: z.array(
      z.object({
        serviceId: z.string(),
        received: countSchema,
        approved: countSchema,
        rejected: countSchema,
        withdrawn: countSchema,
        /** Negative on a day when wallet reversals exceed the fees. */
        feesPaise: z.int(),
      }),
    ),
  }),
  response: z.object({ accepted: z.literal(true) }),
};

/** The national e-transaction dashboard. */
export interface TransactionDashboard {
  /** Throws `provider-unavailable`. A retry passes the same `idempotencyKey`. */
  reportCounts(
    report: z.infer<typeof reportCountsOperation.request>,
    idempotencyKey: string,
  ): Promise<void>;
}

export function createTransactionDashboard(
  settings: ConnectorSettings | undefined,
): TransactionDashboard {
  return {
    async reportCounts(report, idempotencyKey) {
      await callConnector(
        settings,
        reportCountsOperation,
        report,
        idempotencyKey,
      );
    },
  };
}
