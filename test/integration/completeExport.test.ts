import { randomBytes } from 'node:crypto';
import {
  MAX_ANNEXURE_BYTES,
  MAX_PART_BYTES,
  resumeExportContract,
  submitFeedbackContract,
} from '@arzi/domain';
import { unzipSync } from 'fflate';
import { createCallerContext } from '../../dev/commands/createCallerContext';
import { SAMPLE_TENANTS } from '../../dev/seed/catalogue';
import { createExportStepHandler } from '../../functions/src/exports/exportStep';
import { downloadFile } from '../../functions/src/files/downloadRoute';
import { hashBytes, saveFile } from '../../functions/src/files/fileStore';
import { publishDefinition } from '../../functions/src/publishing/publishDefinition';
import { createTestServer } from '../support/createTestServer';
import { createExportHelpers } from '../support/exportHelpers';

const HOUR_MS = 60 * 60_000;
const serviceId = 'mh-income';
const SUBJECT = { kind: 'complete', serviceId };
const ONE_APPLICATION_A_STEP = { maxDurationMs: 0 };
const server = createTestServer();
const { startExport, readExport, runStep, finishExport } =
  createExportHelpers(server);

let applications;
let parts;

beforeAll(async () => {
  await server.seedCatalogue();
  const decided = await server.createApplication({
    serviceId,
    until: 'decided',
  });
  await server.call('citizen', submitFeedbackContract, {
    applicationId: decided.id,
    rating: 5,
  });
  await publishDefinition(
    await server.createContext(),
    SAMPLE_TENANTS.flatMap(sample => sample.definitions).find(
      ({ service }) => service.slug === 'income',
    ),
  );
  applications = [
    decided,
    await server.createApplication({ serviceId, until: 'enquiry' }),
    await server.createApplication({ serviceId }),
  ];
  await server.createApplication({ serviceId: 'mh-birth' });
  await server.runJobs();
  parts = await finishExport(await startExport(SUBJECT), { pageSize: 2 });
});
afterAll(() => server.stop());

function listEntries(exportParts) {
  return exportParts
    .filter(part => part.name.endsWith('.zip'))
    .flatMap(part => Object.entries(unzipSync(part.bytes)));
}

function listExported(exportParts, kind) {
  return listEntries(exportParts)
    .filter(([path]) => path === `${kind}.jsonl`)
    .flatMap(([, bytes]) => Buffer.from(bytes).toString().trim().split('\n'))
    .map(line => JSON.parse(line));
}

const listIds = records => records.map(record => record.id).sort();

/** Saves its parts and then fails, like an invocation that dies before it commits. */
function createFailingHandler() {
  const handler = createExportStepHandler(ONE_APPLICATION_A_STEP);
  return {
    ...handler,
    async run(context, payload) {
      await handler.run(context, payload);
      throw new Error('The instance was stopped');
    },
  };
}

test("it holds the service's applications of every version and no others", () => {
  expect(listIds(listExported(parts, 'applications'))).toEqual(
    listIds(applications),
  );
});

test.each(['actions', 'notes', 'payments', 'documents', 'feedback'])(
  'it holds all of their %s',
  async kind => {
    const stored = await server.listDocuments({
      collection: kind,
      isCollectionGroup: true,
    });
    const expected = stored.filter(record =>
      listIds(applications).includes(record.applicationId),
    );
    const exported = listExported(parts, kind);

    expect(expected).not.toEqual([]);
    expect(exported).toHaveLength(expected.length);
    expect(exported).toEqual(expect.arrayContaining(expected));
  },
);

test("it holds the officials' data", () => {
  expect(listExported(parts, 'officialData')).toContainEqual({
    applicationId: applications[0].id,
    values: expect.objectContaining({ documentsChecked: true }),
  });
});

test('it holds the definition of every version', () => {
  expect(listExported(parts, 'versions').map(({ version }) => version)).toEqual(
    [2, 1],
  );
});

test('it holds the bytes of every annexure', () => {
  const entries = new Map(listEntries(parts));
  const annexures = applications.flatMap(({ number, annexures: files }) =>
    files.map(file => ({ ...file, path: `files/${number}/${file.id}.pdf` })),
  );

  expect(annexures.map(({ path }) => hashBytes(entries.get(path)))).toEqual(
    annexures.map(file => file.sha256),
  );
});

test('the manifest lists each part with its hash', () => {
  expect(JSON.parse(parts.at(-1).bytes.toString()).parts).toEqual(
    parts.slice(0, -1).map(({ name, bytes }) => ({
      name,
      size: bytes.length,
      sha256: hashBytes(bytes),
    })),
  );
});

test('an export records who asked for it', async () => {
  expect(await readExport(await startExport(SUBJECT))).toMatchObject({
    requestedByUid: 'mh-admin',
    subject: SUBJECT,
    expectedCount: 3,
  });
});

test('a repeated request returns the same export', async () => {
  const options = { idempotencyKey: 'same-request' };

  expect(await startExport(SUBJECT, options)).toBe(
    await startExport(SUBJECT, options),
  );
});

test.each(['mh-clerk', 'tn-admin'])('%s is refused an export', async uid => {
  await expect(startExport(SUBJECT, { uid })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('another account is refused a part', async () => {
  await expect(
    downloadFile(await createCallerContext(server, 'mh-clerk'), parts[0].id),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a step that fails after saving its parts leaves no duplicate or gap', async () => {
  const exportId = await startExport(SUBJECT);
  await runStep(exportId, createExportStepHandler(ONE_APPLICATION_A_STEP));
  await runStep(exportId, createFailingHandler());
  server.advanceTime(HOUR_MS);

  expect(
    listExported(
      await finishExport(exportId, ONE_APPLICATION_A_STEP),
      'actions',
    ),
  ).toEqual(listExported(parts, 'actions'));
});

test('an export that has run out of attempts resumes from its checkpoint', async () => {
  const exportId = await startExport(SUBJECT);
  await runStep(exportId, createExportStepHandler(ONE_APPLICATION_A_STEP));
  await runStep(exportId, { ...createFailingHandler(), maxAttempts: 1 });
  expect(await readExport(exportId)).toMatchObject({
    status: 'failed',
    readCount: 1,
  });
  await server.call('mh-admin', resumeExportContract, { exportId });

  expect(
    listIds(listExported(await finishExport(exportId), 'applications')),
  ).toEqual(listIds(applications));
});

test("an administrator's own application is exported without its internal record", async () => {
  await server.createApplication({
    serviceId: 'mh-death',
    uid: 'mh-admin',
    until: 'decided',
  });
  const ownParts = await finishExport(
    await startExport({ kind: 'complete', serviceId: 'mh-death' }),
  );

  expect(
    JSON.parse(ownParts.at(-1).bytes.toString()).recordCounts,
  ).toMatchObject({
    applications: 1,
    notes: 0,
    officialData: 0,
  });
});

test('annexures of the largest size are spread over parts below 9 MB', async () => {
  const { id } = await server.createApplication({ serviceId: 'mh-senior' });
  for (const fileId of ['large1', 'large2']) {
    await saveFile(
      await server.createContext(),
      {
        id: fileId,
        purpose: 'annexure',
        ownerUid: 'citizen',
        name: 'scan.pdf',
        contentType: 'application/pdf',
        applicationIds: [id],
      },
      randomBytes(MAX_ANNEXURE_BYTES),
    );
  }
  const largeParts = await finishExport(
    await startExport({ kind: 'complete', serviceId: 'mh-senior' }),
  );

  expect(
    largeParts.filter(
      ({ size }) => size > MAX_ANNEXURE_BYTES && size <= MAX_PART_BYTES,
    ),
  ).toHaveLength(2);
});
