import type { Firestore } from 'firebase-admin/firestore';
import type { TransactionDashboard } from '../../functions/src/providers/dashboard';
import { deliverMessage } from './fakeState';

export function createFakeDashboard(
  firestore: Firestore,
): TransactionDashboard {
  return {
    reportCounts: (report, idempotencyKey) =>
      deliverMessage(
        firestore,
        {
          provider: 'dashboard',
          recipient: report.tenantId,
          text: JSON.stringify(report),
        },
        idempotencyKey,
      ),
  };
}
