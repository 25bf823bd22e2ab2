import {
  createHistoryQuery,
  createLinkedRecordsQuery,
  createServiceApplicationsQuery,
  fileManifestSchema,
  getFeedbackPath,
  type FileManifest,
  type QuerySpec,
} from '@arzi/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { buildQuery, listRecords } from '../core/records';
import { canReadInternalData } from '../reports/access';
import type { ApplicationRecord } from '../reports/readApplicationPage';
import { readExportPage, type StepContext } from './stepContext';

/** Firestore's limit for one `in` query. */
const BATCH_SIZE = 30;

/** One application with everything that belongs to it. */
export interface CaseRecord extends ApplicationRecord {
  recordsByKind: Record<string, DocumentData[]>;
  /** Annexures, including those that a reply replaced, and issued PDFs. */
  files: FileManifest[];
}

async function listData(context: StepContext, spec: QuerySpec) {
  const { docs } = await buildQuery(context, spec).get();
  return docs.map(snapshot => snapshot.data());
}

async function readBatch(
  context: StepContext,
  batch: ApplicationRecord[],
): Promise<CaseRecord[]> {
  const { firestore, dataExport } = context;
  const ids = batch.map(({ application }) => application.id);
  const [payments, documents, handovers, files, feedback, histories] =
    await Promise.all([
      listData(context, createLinkedRecordsQuery('payments', ids)),
      listData(context, createLinkedRecordsQuery('documents', ids)),
      listData(context, createLinkedRecordsQuery('handovers', ids)),
      listRecords(
        context,
        createLinkedRecordsQuery('files', ids),
        fileManifestSchema,
      ),
      firestore.getAll(...ids.map(id => firestore.doc(getFeedbackPath(id)))),
      Promise.all(batch.map(readHistory)),
    ]);

  async function readHistory({ application }: ApplicationRecord) {
    // The first action is the submission, which has no note.
    const hasNotes =
      application.actionCount > 1 &&
      canReadInternalData(dataExport.requestedByUid, application);
    const [actions, notes] = await Promise.all([
      listData(context, createHistoryQuery(application.id, 'actions')),
      hasNotes
        ? listData(context, createHistoryQuery(application.id, 'notes'))
        : [],
    ]);
    return { actions, notes };
  }

  return batch.map((record, index) => {
    const { application, officialValues } = record;
    const applicationId = application.id;
    const isOwn = (data: DocumentData) => data.applicationId === applicationId;
    const ownFiles = files.filter(file =>
      file.applicationIds.includes(applicationId),
    );
    return {
      ...record,
      files: ownFiles,
      recordsByKind: {
        applications: [application],
        officialData: officialValues
          ? [{ applicationId, values: officialValues }]
          : [],
        ...histories[index],
        payments: payments.filter(isOwn),
        documents: documents.filter(isOwn),
        handovers: handovers.filter(isOwn),
        feedback: feedback.flatMap(entry => entry.data() ?? []).filter(isOwn),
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
    for (let index = 0; index < page.length; index += BATCH_SIZE) {
      yield* await readBatch(context, page.slice(index, index + BATCH_SIZE));
    }
    cursor = page[context.limits.pageSize - 1]?.cursor ?? null;
  } while (cursor !== null);
}
