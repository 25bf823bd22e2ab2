import {
  FORMAT_VERSION,
  createExportPartsQuery,
  exportPartSchema,
  listAllFields,
  type FileManifest,
} from '@arzi/domain';
import { zipSync } from 'fflate';
import { pMapIterable } from 'p-map';
import { listRecords } from '../core/records';
import { readFileBytes } from '../files/fileStore';
import {
  listOffices,
  listServiceVersions,
  removeDuplicates,
} from '../reports/catalogue';
import { listColumns } from '../reports/reportColumns';
import {
  createPartBuffer,
  type PartBuffer,
  type PartEntries,
} from './createPartBuffer';
import { formatCsvFile, formatCsvRow } from './csv';
import { iterateCaseRecords, type CaseRecord } from './iterateCaseRecords';
import { getBaseName, type StepContext, type StepResult } from './stepContext';

/** Each file is at most 5 MB. */
const FILE_CONCURRENCY = 4;
const FILES_DIRECTORY = 'files';

/** The path holds no user's text. */
function getFilePath(applicationNumber: string, file: FileManifest): string {
  const extension = file.contentType === 'image/jpeg' ? 'jpg' : 'pdf';
  return `${FILES_DIRECTORY}/${applicationNumber}/${file.id}.${extension}`;
}

/** PDFs and JPEGs are already compressed. */
function createZip(entries: PartEntries): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([path, bytes]) => [
        path,
        [bytes, { level: path.startsWith(FILES_DIRECTORY) ? 0 : 6 }],
      ]),
    ),
  );
}

async function appendFiles(
  context: StepContext,
  buffer: PartBuffer,
  { application, files }: CaseRecord,
): Promise<void> {
  const contents = pMapIterable(
    files,
    async file => ({ file, bytes: await readFileBytes(context, file) }),
    { concurrency: FILE_CONCURRENCY },
  );
  for await (const { file, bytes } of contents) {
    await buffer.append(getFilePath(application.number, file), bytes);
  }
}

function listFileRecords({ application, files }: CaseRecord) {
  return files.map(file => {
    const { id, purpose, name, contentType, size, sha256 } = file;
    const path = getFilePath(application.number, file);
    const applicationId = application.id;
    return {
      id,
      applicationId,
      purpose,
      name,
      contentType,
      size,
      sha256,
      path,
    };
  });
}

async function saveManifest(
  context: StepContext,
  serviceId: string,
  recordCounts: Record<string, number>,
): Promise<void> {
  const { id, requestedByUid, requestedByName, requestedAt } =
    context.dataExport;
  const earlierParts = await listRecords(
    context,
    createExportPartsQuery(id),
    exportPartSchema,
  );
  const manifest = {
    formatVersion: FORMAT_VERSION,
    exportId: id,
    serviceId,
    requestedByUid,
    requestedByName,
    requestedAt,
    recordCounts,
    parts: [...earlierParts, ...context.store.parts].map(
      ({ name, size, sha256 }) => ({ name, size, sha256 }),
    ),
  };
  await context.store.savePart(
    `${getBaseName(context, serviceId)}-manifest`,
    'json',
    Buffer.from(JSON.stringify(manifest, null, 2)),
  );
}

/** Writes as many whole applications as the step has time for, and after the last one the manifest. */
export async function writeCompleteData(
  context: StepContext,
  serviceId: string,
): Promise<StepResult> {
  const { dataExport, limits, store } = context;
  const [versions, offices] = await Promise.all([
    listServiceVersions(context, serviceId),
    listOffices(context, dataExport.tenantId),
  ]);
  const fields = removeDuplicates(
    versions.flatMap(listAllFields),
    field => field.key,
  );
  const columns = listColumns(fields, offices, dataExport.language);
  const header = formatCsvFile([columns.map(column => column.label)]);
  const buffer = createPartBuffer(limits.maxContentBytes, entries =>
    store.saveNumberedPart(
      getBaseName(context, serviceId),
      'zip',
      createZip(entries),
    ),
  );
  const recordCounts = { ...dataExport.recordCounts };
  let { readCount } = dataExport;

  async function appendRecords(recordsByKind: Record<string, object[]>) {
    for (const [kind, records] of Object.entries(recordsByKind)) {
      recordCounts[kind] = (recordCounts[kind] ?? 0) + records.length;
      for (const record of records) {
        await buffer.append(`${kind}.jsonl`, `${JSON.stringify(record)}\n`);
      }
    }
  }

  if (dataExport.cursor === null) {
    await appendRecords({ versions });
  }
  for await (const record of iterateCaseRecords(context, serviceId)) {
    const row = formatCsvRow(columns.map(column => column.readCell(record)));
    await buffer.append('applications.csv', row, header);
    await appendRecords({
      ...record.recordsByKind,
      files: listFileRecords(record),
    });
    await appendFiles(context, buffer, record);
    readCount += 1;
    // The page's records are already in memory, so only files can take much longer.
    const canStop = record.files.length > 0 || record.isLastInPage;
    if (canStop && context.isPastDeadline()) {
      await buffer.flush();
      return { cursor: record.cursor, readCount, recordCounts };
    }
  }
  await buffer.flush();
  await saveManifest(context, serviceId, recordCounts);
  return { status: 'done', readCount, recordCounts };
}
