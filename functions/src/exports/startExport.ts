import {
  ArziError,
  FORMAT_VERSION,
  createServiceApplicationsQuery,
  createServiceReportQuery,
  exportSchema,
  getExportPath,
  getExportStatus,
  resumeExportContract,
  startExportContract,
  type DataExport,
  type ExportSubject,
} from '@arzi/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { readServiceVersion } from '../applications/serviceVersions';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { hasGrpcStatus } from '../core/firestoreErrors';
import { deriveId } from '../core/keyedHash';
import { consumeRateLimit } from '../core/rateLimit';
import { countRecords, requireRecord } from '../core/records';
import { enqueueJob } from '../jobs/jobType';
import {
  requireAdministrator,
  requireServiceAdministrator,
} from '../reports/access';
import { getReportDefinition } from '../reports/readServiceReport';
import { createExportStepJob } from './exportJob';

const EXPORTS_PER_HOUR = 60;
const HOUR_MS = 60 * 60_000;

/** Checks the caller's access, and returns the caller with the export's fields that depend on `subject`. */
async function authorizeSubject(
  context: CallerContext,
  subject: ExportSubject,
) {
  if (subject.kind === 'pendency' || subject.kind === 'analytics') {
    const { departmentIds } = subject.scope;
    return {
      staff: await requireAdministrator(context, departmentIds),
      departmentIds,
      reportName: null,
      serviceVersion: null,
      expectedCount: 0,
    };
  }
  const { staff, service } = await requireServiceAdministrator(
    context,
    subject.serviceId,
  );
  const isReport = subject.kind === 'serviceReport';
  return {
    staff,
    departmentIds: [service.departmentId],
    reportName: isReport
      ? getReportDefinition(
          await readServiceVersion(context, service.id, service.currentVersion),
          subject.reportId,
        ).name
      : null,
    serviceVersion: service.currentVersion,
    expectedCount: await countRecords(
      context,
      isReport
        ? createServiceReportQuery(subject)
        : createServiceApplicationsQuery(service.id),
    ),
  };
}

export const startExport = defineCallable(
  startExportContract,
  async (context, { idempotencyKey, subject, language }) => {
    const { staff, ...details } = await authorizeSubject(context, subject);
    await consumeRateLimit(context, {
      key: `startExport ${staff.uid}`,
      limit: EXPORTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const dataExport: DataExport = {
      ...details,
      formatVersion: FORMAT_VERSION,
      id: deriveId(context, 'export', staff.uid, idempotencyKey),
      tenantId: staff.tenantId,
      subject,
      language,
      requestedByUid: staff.uid,
      requestedByName: staff.name,
      requestedAt: context.now.toISOString(),
      status: 'running',
      stepIndex: 0,
      cursor: null,
      readCount: 0,
      partCount: 0,
      byteCount: 0,
      recordCounts: {},
      groups: [],
    };
    const { firestore } = context;
    const batch = firestore.batch();
    batch.create(firestore.doc(getExportPath(dataExport.id)), dataExport);
    enqueueJob(context, batch, createExportStepJob(dataExport));
    try {
      await batch.commit();
    } catch (error) {
      if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) {
        throw error;
      }
    }
    return { exportId: dataExport.id };
  },
);

export const resumeExport = defineCallable(
  resumeExportContract,
  async (context, { exportId }) => {
    const path = getExportPath(exportId);
    await context.firestore.runTransaction(async transaction => {
      const dataExport = await requireRecord(
        { ...context, transaction },
        path,
        exportSchema,
      );
      const { uid } = await requireAdministrator(
        context,
        dataExport.departmentIds,
      );
      if (uid !== dataExport.requestedByUid) {
        throw new ArziError(
          'permission-denied',
          `Account ${uid} did not request export ${exportId}`,
        );
      }
      if (getExportStatus(dataExport, context.now) === 'failed') {
        const resumedExport: DataExport = {
          ...dataExport,
          status: 'running',
          stepIndex: dataExport.stepIndex + 1,
        };
        transaction.set(context.firestore.doc(path), resumedExport);
        enqueueJob(context, transaction, createExportStepJob(resumedExport));
      }
    });
    return {};
  },
);
