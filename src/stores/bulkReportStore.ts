import {
  FORMAT_VERSION,
  decideInBulkContract,
  formatVersionSchema,
  type RequestOf,
  type ResponseOf,
} from '@arzi/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { defineAccountStore } from './accountScope';

const STORAGE_KEY = 'bulkReports';

const bulkReportSchema = z.object({
  formatVersion: formatVersionSchema,
  request: decideInBulkContract.request,
  results: decideInBulkContract.response.shape.results,
});
export type BulkReport = z.infer<typeof bulkReportSchema>;

export function createBulkReport(
  request: RequestOf<typeof decideInBulkContract>,
  { results }: ResponseOf<typeof decideInBulkContract>,
): BulkReport {
  return bulkReportSchema.parse({
    formatVersion: FORMAT_VERSION,
    request,
    results,
  });
}

export function listFailures({ results }: BulkReport) {
  return results.filter(result => result.errorCode !== null);
}

/** Bulk actions with failures that the official has not seen, because the outbox sent them later. */
export const getBulkReportStore = defineAccountStore(
  ({ storage, dependencies }) => {
    const store = createStore(() => ({ reports: [] as BulkReport[] }));
    const reportError = (error: unknown) =>
      dependencies.crashReporter.record(error, { source: 'storage' });
    const reportsLoaded = storage
      .read(STORAGE_KEY, bulkReportSchema.array())
      .then((reports = []) => store.setState({ reports }), reportError);

    async function replaceReport(
      { request }: BulkReport,
      replacements: BulkReport[],
    ) {
      await reportsLoaded;
      const reports = store
        .getState()
        .reports.filter(
          report => report.request.idempotencyKey !== request.idempotencyKey,
        )
        .concat(replacements);
      store.setState({ reports });
      await storage.write(STORAGE_KEY, reports).catch(reportError);
    }

    return {
      store,
      keepIfFailed: (report: BulkReport) =>
        replaceReport(report, listFailures(report).length > 0 ? [report] : []),
      removeReport: (report: BulkReport) => replaceReport(report, []),
    };
  },
);
