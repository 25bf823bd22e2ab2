import {
  MAX_PART_BYTES,
  exportSchema,
  getExportPath,
  sumCounts,
  type DataExport,
} from '@arzi/domain';
import { requireRecord } from '../core/records';
import { enqueueJob, handleJob } from '../jobs/jobType';
import { readTenant } from '../reports/catalogue';
import { APPLICATION_PAGE_SIZE } from '../reports/readApplicationPage';
import { createPartStore } from './createPartStore';
import { createExportStepJob, exportStepJob } from './exportJob';
import type { StepContext, StepLimits, StepResult } from './stepContext';
import { writeCompleteData } from './writeCompleteData';
import { writeAnalytics, writePendency } from './writeOverviewReports';
import { writeServiceReport } from './writeServiceReport';

const MAX_ATTEMPTS = 4;

const DEFAULT_LIMITS: StepLimits = {
  pageSize: APPLICATION_PAGE_SIZE,
  maxDurationMs: 20_000,
  // Deflate can slightly enlarge what it cannot compress.
  maxContentBytes: MAX_PART_BYTES * 0.95,
};

function writeParts(context: StepContext): Promise<StepResult> {
  const { subject } = context.dataExport;
  switch (subject.kind) {
    case 'pendency':
      return writePendency(context, subject.scope);
    case 'analytics':
      return writeAnalytics(context, subject);
    case 'serviceReport':
      return writeServiceReport(context, subject);
    case 'complete':
      return writeCompleteData(context, subject.serviceId);
  }
}

/**
 * A step's parts, the new checkpoint and the next step's job commit in the transaction
 * that marks its own job done, so a failed or repeated step leaves no gap or duplicate.
 */
export function createExportStepHandler(overrides: Partial<StepLimits> = {}) {
  const limits = { ...DEFAULT_LIMITS, ...overrides };
  return handleJob(exportStepJob, {
    maxAttempts: MAX_ATTEMPTS,
    async run(context, { exportId }) {
      const deadlineMs = performance.now() + limits.maxDurationMs;
      const path = getExportPath(exportId);
      const dataExport = await requireRecord(context, path, exportSchema);
      const { timeZone } = await readTenant(context, dataExport.tenantId);
      const store = createPartStore(context, dataExport);
      const result = await writeParts({
        ...context,
        dataExport,
        timeZone,
        limits,
        store,
        isPastDeadline: () => performance.now() >= deadlineMs,
      });
      const nextExport: DataExport = {
        ...dataExport,
        ...result,
        stepIndex: dataExport.stepIndex + 1,
        partCount: dataExport.partCount + store.parts.length,
        byteCount:
          dataExport.byteCount + sumCounts(store.parts.map(part => part.size)),
      };
      const reference = context.firestore.doc(path);
      return transaction => {
        transaction.set(reference, nextExport);
        for (const part of store.parts) {
          transaction.create(
            reference.collection('parts').doc(String(part.number)),
            part,
          );
        }
        if (nextExport.status === 'running') {
          enqueueJob(context, transaction, createExportStepJob(nextExport));
        }
      };
    },
    async onExhausted({ firestore }, { exportId }) {
      await firestore.doc(getExportPath(exportId)).update({ status: 'failed' });
    },
  });
}
