import type { Service } from '@arzi/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { planServiceAlertJobs } from '../alerts/alertJobs';
import type { Context } from '../core/context';
import { enqueueJob } from '../jobs/jobType';

/** Every write to a service goes through here, with whatever must commit together with it. */
export function commitServiceChange(
  context: Context,
  transaction: Transaction,
  previous: Service | null,
  service: Service,
): void {
  const { firestore } = context;
  transaction.set(firestore.doc(`services/${service.id}`), service);

  const activeCountChange =
    Number(service.active) - Number(previous?.active ?? false);
  if (activeCountChange !== 0) {
    transaction.update(firestore.doc(`tenants/${service.tenantId}`), {
      activeServiceCount: FieldValue.increment(activeCountChange),
    });
  }

  planServiceAlertJobs(previous, service).forEach(job =>
    enqueueJob(context, transaction, job),
  );
}
