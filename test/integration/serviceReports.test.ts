import { getServiceReportPageContract } from '@arzi/domain';
import { createCallerContext } from '../../dev/commands/createCallerContext';
import { publishDefinition } from '../../functions/src/publishing/publishDefinition';
import { readServiceReportPage } from '../../functions/src/reports/readServiceReport';
import { createTestServer } from '../support/createTestServer';
import {
  createDefinition,
  createField,
  createStep,
} from '../support/definitionBuilders';
import { createExportHelpers } from '../support/exportHelpers';

const server = createTestServer();
const { startExport, finishExport } = createExportHelpers(server);
const serviceId = 'mh-sample';
const name = { en: 'Report' };
const DEFINITION = createDefinition({
  fields: [
    createField('holder', 'textarea'),
    createField('crop'),
    createField('acres', 'number'),
  ],
  steps: [
    createStep('decision', 1, {
      formFields: [
        createField('measured', 'number', { required: true, min: 7, max: 7 }),
      ],
    }),
  ],
  reports: [
    {
      id: 'crops',
      name,
      columns: ['holder', 'acres'],
      groupBy: 'crop',
      sums: ['acres'],
    },
    { id: 'large', name, columns: ['acres'], when: 'acres > 2' },
    {
      id: 'approved',
      name,
      columns: ['application.status', 'measured'],
      statuses: ['approved'],
    },
  ],
});
const HOLDINGS = [
  { holder: 'पाटील', crop: 'rice', acres: 1 },
  { holder: '=1+1', crop: 'rice', acres: 2.5 },
  { holder: '00123', crop: 'cane', acres: 4 },
  { holder: 'Pawar, "Dada"\nWagholi', crop: 'rice', acres: 0 },
];

beforeAll(async () => {
  await server.seedCatalogue();
  await publishDefinition(await server.createContext(), {
    formatVersion: 1,
    ...DEFINITION,
  });
  const applications = [];
  for (const [index, values] of HOLDINGS.entries()) {
    const at = `2027-01-0${index + 1}T05:00:00Z`;
    applications.push(
      await server.createApplication({ serviceId, values, at }),
    );
  }
  await server.mergeDocument(`applications/${applications[0].id}`, {
    status: 'approved',
  });
  await server.mergeDocument(`officialData/${applications[0].id}`, {
    formatVersion: 1,
    values: { measured: 7 },
  });
});
afterAll(() => server.stop());

function createRequest(reportId, overrides = {}) {
  return {
    serviceId,
    reportId,
    language: 'en',
    maxRowCount: 100,
    ...overrides,
  };
}

function getPage(reportId, overrides = {}, uid = 'mh-admin') {
  return server.call(
    uid,
    getServiceReportPageContract,
    createRequest(reportId, overrides),
  );
}

const listCells = page => page.rows.map(row => row.cells);

async function exportTexts(subject, limits) {
  const parts = await finishExport(await startExport(subject), limits);
  return parts.map(part => part.bytes.toString());
}

test('a report counts and sums each group', async () => {
  expect((await getPage('crops')).groups).toEqual([
    { value: 'rice', count: 3, sums: [3.5] },
    { value: 'cane', count: 1, sums: [4] },
  ]);
});

test('a report keeps the applications that meet its condition', async () => {
  expect(listCells(await getPage('large'))).toEqual([[2.5], [4]]);
});

test("a report of one status shows the official's fields", async () => {
  expect(listCells(await getPage('approved'))).toEqual([['Approved', 7]]);
});

test('a date range includes both of its days', async () => {
  const range = { startDate: '2027-01-02', endDate: '2027-01-03' };

  expect((await getPage('crops', { range })).readCount).toBe(2);
});

test('the next page continues after the cursor', async () => {
  const firstPage = await readServiceReportPage(
    await createCallerContext(server, 'mh-admin'),
    await server.readDocument(`services/${serviceId}`),
    createRequest('crops'),
    3,
  );

  expect(
    listCells(await getPage('crops', { cursor: firstPage.nextCursor })),
  ).toEqual([[HOLDINGS[3].holder, 0]]);
});

test('an unknown report is refused', async () => {
  await expect(getPage('missing')).rejects.toMatchObject({ code: 'not-found' });
});

test('an official is refused a report', async () => {
  await expect(getPage('crops', {}, 'mh-clerk')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the CSV of a report is safe to open in Excel', async () => {
  const [rows] = await exportTexts({
    kind: 'serviceReport',
    serviceId,
    reportId: 'crops',
  });

  expect(rows).toBe(
    '\ufeffholder,acres\r\nपाटील,1\r\n\'=1+1,2.5\r\n00123,4\r\n"Pawar, ""Dada""\nWagholi",0\r\n',
  );
});

test('the CSV summary adds up the pages of every step', async () => {
  const texts = await exportTexts(
    { kind: 'serviceReport', serviceId, reportId: 'crops' },
    { pageSize: 2, maxDurationMs: 0 },
  );

  expect(texts.at(-1)).toBe(
    '\ufeffcrop,Applications,acres\r\nrice,3,3.5\r\ncane,1,4\r\nTotal,4,7.5\r\n',
  );
});

test('the pendency CSV has a row for each step', async () => {
  const [text] = await exportTexts({
    kind: 'pendency',
    scope: { departmentIds: ['mh-revenue'] },
  });

  expect(text).toContain('\r\nSample certificate,Clerk,1,2,0,0,3\r\n');
});

test('the analytics CSV has a row for each day', async () => {
  await server.runJobs();
  const [text] = await exportTexts({
    kind: 'analytics',
    scope: { departmentIds: ['mh-revenue'] },
    range: { startDate: '2027-01-04', endDate: '2027-01-05' },
  });

  expect(text.split('\r\n').slice(1)).toEqual([
    '2027-01-04,3,1,0,4',
    '2027-01-05,4,0,0,4',
    '',
  ]);
});
