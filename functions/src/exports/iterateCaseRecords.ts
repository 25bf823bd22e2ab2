import {
  createHistoryRangeQuery,
  createLinkedRecordsQuery,
  createServiceApplicationsQuery,
  fileManifestSchema,
  getFeedbackPath,
  type FileManifest,
  type QuerySpec,
} from '@arzi/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { buildQuery } from '../core/records';
import { canReadInternalData } from '../reports/access';
import { removeDuplicates } from '../reports/catalogue';
import type { ApplicationRecord } from '../reports/readApplicationPage';
import { readExportPage, type StepContext } from './stepContext';

/** Firestore's limit for one `in` query. */
const BATCH_SIZE = 30;

/** One application with everything that belongs to it. */
export interface CaseRecord extends ApplicationRecord {
  recordsByKind: Record<string, DocumentData[]>;
  /** Annexures, including those that a reply replaced, and issued PDFs. */
  files: FileManifest[];
  isLastInPage: boolean;
}

async function listData(context: StepContext, spec: QuerySpec) {
  const { docs } = await buildQuery(context, spec).get();
  return docs.map(snapshot => snapshot.data());
}

async function listLinkedData(
  context: StepContext,
  collection: Parameters<typeof createLinkedRecordsQuery>[0],
  applicationIds: string[],
) {
  const batches = Array.from(
    { length: Math.ceil(applicationIds.length / BATCH_SIZE) },
    (_, index) =>
      applicationIds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  const results = await Promise.all(
    batches.map(ids =>
      listData(context, createLinkedRecordsQuery(collection, ids)),
    ),
  );
  return results.flat();
}

/** `page` is sorted by id. */
async function readCaseRecords(
  context: StepContext,
  serviceId: string,
  page: ApplicationRecord[],
): Promise<CaseRecord[]> {
  const { firestore, dataExport } = context;
  const ids = page.map(({ application }) => application.id);
  const [firstId, lastId] = [ids[0], ids.at(-1)];
  if (firstId === undefined || lastId === undefined) {
    return [];
  }
  const listHistory = (collection: 'actions' | 'notes') =>
    listData(
      context,
      createHistoryRangeQuery(collection, serviceId, [firstId, lastId]),
    );
  const [actions, notes, payments, documents, handovers, fileData, snapshots] =
    await Promise.all([
      listHistory('actions'),
      listHistory('notes'),
      listLinkedData(context, 'payments', ids),
      listLinkedData(context, 'documents', ids),
      listLinkedData(context, 'handovers', ids),
      listLinkedData(context, 'files', ids),
      firestore.getAll(...ids.map(id => firestore.doc(getFeedbackPath(id)))),
    ]);
  const feedback = snapshots.flatMap(snapshot => snapshot.data() ?? []);
  // A reused annexure matches the query of each batch that references it.
  const files = removeDuplicates(
    fileData.map(data => fileManifestSchema.parse(data)),
    file => file.id,
  );

  return page.map(record => {
    const { application, officialValues } = record;
    const applicationId = application.id;
    const isOwn = (data: DocumentData) => data.applicationId === applicationId;
    return {
      ...record,
      isLastInPage: applicationId === lastId,
      files: files.filter(file => file.applicationIds.includes(applicationId)),
      recordsByKind: {
        applications: [application],
        officialData: officialValues
          ? [{ applicationId, values: officialValues }]
          : [],
        actions: actions.filter(isOwn),
        notes: canReadInternalData(dataExport.requestedByUid, application)
          ? notes.filter(isOwn)
          : [],
        payments: payments.filter(isOwn),
        documents: documents.filter(isOwn),
        handovers: handovers.filter(isOwn),
        feedback: feedback.filter(isOwn),
      },
    };
  });
}

/** Yields the service's applications after the checkpoint, with one page in memory at a time. */
export async function* iterateCaseRecords(
  context: StepContext,
  serviceId: string,
): AsyncGenerator<CaseRecord> {
  const query = createServiceApplicationsQuery(serviceId);
  let { cursor } = context.dataExport;
  do {
    const page = await readExportPage(context, query, cursor);
    yield* await readCaseRecords(context, serviceId, page);
    cursor = page[context.limits.pageSize - 1]?.cursor ?? null;
  } while (cursor !== null);
}
