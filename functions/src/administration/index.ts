import {
  ArziError,
  FORMAT_VERSION,
  MAX_LISTED_JOB_COUNT,
  SYSTEM_ROLES,
  createFailedJobsQuery,
  getTenantMemberId,
  jobSchema,
  listFailedJobsContract,
  retryJobContract,
  saveTenantMemberContract,
  updateTenantSettingsContract,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { listRecords, readRecord } from '../core/records';
import { requireGrant } from '../core/staff';

/** Returns the tenant that the caller administers. */
async function requireTenantAdmin(context: CallerContext): Promise<string> {
  return (await requireGrant(context, { role: SYSTEM_ROLES.tenantAdmin })).staff
    .tenantId;
}

const updateTenantSettings = defineCallable(
  updateTenantSettingsContract,
  async (context, settings) => {
    const tenantId = await requireTenantAdmin(context);
    if (
      new Set(settings.gateways.map(gateway => gateway.id)).size <
      settings.gateways.length
    ) {
      throw new ArziError(
        'invalid-request',
        'gateways lists an id more than once',
      );
    }
    await context.firestore.doc(`tenants/${tenantId}`).update(settings);
    return {};
  },
);

const saveTenantMember = defineCallable(
  saveTenantMemberContract,
  async (context, { collection, record }) => {
    const tenantId = await requireTenantAdmin(context);
    const id = getTenantMemberId(tenantId, record.slug);
    await context.firestore
      .doc(`${collection}/${id}`)
      .set({ ...record, formatVersion: FORMAT_VERSION, id, tenantId });
    return { id };
  },
);

const listFailedJobs = defineCallable(listFailedJobsContract, async context => {
  const query = createFailedJobsQuery(await requireTenantAdmin(context));
  return {
    jobs: await listRecords(
      context,
      query,
      listFailedJobsContract.response.shape.jobs.element,
      MAX_LISTED_JOB_COUNT,
    ),
  };
});

/** Makes a failed job due again. `retryDueJobs` runs it within a minute. */
const retryJob = defineCallable(
  retryJobContract,
  async (context, { jobId }) => {
    const tenantId = await requireTenantAdmin(context);
    await context.firestore.runTransaction(async transaction => {
      const job = await readRecord(
        { ...context, transaction },
        `jobs/${jobId}`,
        jobSchema,
      );
      if (job?.tenantId !== tenantId) {
        throw new ArziError(
          'not-found',
          `jobId ${jobId} is not a job of tenant ${tenantId}`,
        );
      }
      if (job.status === 'failed') {
        transaction.update(context.firestore.doc(`jobs/${jobId}`), {
          status: 'pending',
          attempts: 0,
          nextAttemptAt: context.now.toISOString(),
        });
      }
    });
    return {};
  },
);

export const administrationFeature: Feature = {
  callables: [updateTenantSettings, saveTenantMember, listFailedJobs, retryJob],
};
