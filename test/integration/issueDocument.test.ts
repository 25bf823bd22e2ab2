import { randomUUID } from 'node:crypto';
import { fileAppealContract } from '@arzi/domain';
import { SAMPLE_TENANTS } from '../../dev/seed/catalogue';
import {
  issueSampleDocument,
  readIssuedDocument,
} from '../../dev/seed/sampleDocuments';
import { deriveClaimCode } from '../../functions/src/applications/claimCode';
import { renderSamplePdf } from '../../functions/src/documents/renderSamplePdf';
import { createTestServer } from '../support/createTestServer';
import {
  checkPdfSignature,
  readPdfQrCode,
  readPdfText,
} from '../support/inspectPdf';

const HOUR_MS = 60 * 60_000;
const REASON = 'The residence proof covers only four years.';
const server = createTestServer();
let baseUrl;

beforeAll(async () => {
  await server.seedCatalogue();
  baseUrl = await server.serveRoutes();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

async function requestPdf(document, uid = 'citizen') {
  return fetch(`${baseUrl}/files/${document.file.id}`, {
    headers: { Authorization: `Bearer ${await server.createIdToken(uid)}` },
  });
}

async function downloadPdf(document, uid) {
  return Buffer.from(await (await requestPdf(document, uid)).arrayBuffer());
}

function readApplication(id) {
  return server.readDocument(`applications/${id}`);
}

function listDocumentKinds(applicationId) {
  return server
    .listDocuments({
      collection: 'documents',
      filters: [['applicationId', '==', applicationId]],
    })
    .then(documents => documents.map(document => document.kind).sort());
}

async function rejectDomicileApplication() {
  const { id } = await server.createApplication({ serviceId: 'mh-domicile' });
  await server.actOnApplication(id);
  await server.actOnApplication(id);
  return server.actOnApplication(id, { action: 'reject', comment: REASON });
}

async function allowAppeal(applicationId) {
  const { application: appeal } = await server.call(
    'citizen',
    fileAppealContract,
    {
      idempotencyKey: randomUUID(),
      applicationId,
      grounds: 'I have lived here for twenty years.',
    },
  );
  return server.actOnApplication(appeal.id, { comment: 'Examined.' });
}

describe('a Marathi birth certificate', () => {
  let document;
  let pdf;

  beforeAll(async () => {
    document = await issueSampleDocument(server, {
      serviceId: 'mh-birth',
      language: 'mr',
      values: { childName: 'अन्वी क्षीरसागर' },
    });
    pdf = await downloadPdf(document);
  });

  test('delivers its application', async () => {
    const { status } = await readApplication(document.applicationId);
    expect(status).toBe('delivered');
  });

  test('has a valid PAdES signature over the whole file', () => {
    expect(checkPdfSignature(pdf)).toMatch(
      /ETSI\.CAdES\.detached[^]*Total document signed[^]*Signature is Valid/,
    );
  });

  test('loses its signature when one byte changes', () => {
    const editedPdf = Buffer.from(pdf);
    editedPdf.write('9', editedPdf.indexOf('MH-BIRTH-') + 'MH-BIRTH-'.length);
    expect(checkPdfSignature(editedPdf)).toContain('Digest Mismatch');
  });

  test('has a QR code that scans from the page', () => {
    expect(readPdfQrCode(pdf)).toBe(document.qrPayload);
  });

  test('is written in Marathi', () => {
    expect(readPdfText(pdf).replaceAll(' ', '')).toContain('जन्मप्रमाणपत्र');
  });

  test.each([
    ['mh-registrar', 200],
    ['citizen2', 403],
    ['mh-engineer', 403],
  ])('answers a download by %s with status %i', async (uid, expected) => {
    expect((await requestPdf(document, uid)).status).toBe(expected);
  });
});

test('a paid ticket gets an acknowledgement, a receipt and the ticket', async () => {
  const ticket = await issueSampleDocument(server, { serviceId: 'mh-park' });
  expect(await listDocumentKinds(ticket.applicationId)).toEqual([
    'ack',
    'receipt',
    'ticket',
  ]);
});

test('a receipt lists the fee lines', async () => {
  const { id } = await server.createApplication({
    serviceId: 'mh-park',
    values: { adults: 2, children: 1 },
    until: 'decided',
  });
  const receipt = await readIssuedDocument(server, id, 'receipt');
  expect(readPdfText(await downloadPdf(receipt))).toMatch(
    /₹147.*Adults ₹116 Children ₹31/,
  );
});

test("a walk-in's acknowledgement holds the claim code", async () => {
  const application = await server.createApplication({
    serviceId: 'mh-birth',
    isWalkIn: true,
  });
  const slip = await readIssuedDocument(server, application.id, 'ack');
  expect(readPdfText(await downloadPdf(slip, 'mh-operator'))).toContain(
    `Claim code ${deriveClaimCode(server, application)}`,
  );
});

test('an operator cannot download a document after handover', async () => {
  const document = await issueSampleDocument(server, {
    serviceId: 'mh-birth',
    isWalkIn: true,
  });
  await server.mergeDocument(`applications/${document.applicationId}`, {
    operatorUid: null,
  });
  expect((await requestPdf(document, 'mh-operator')).status).toBe(403);
});

test('a rejection gets an order with the reason', async () => {
  const { id } = await rejectDomicileApplication();
  const order = await readIssuedDocument(server, id);
  expect(readPdfText(await downloadPdf(order))).toContain(`Reason ${REASON}`);
});

test('an allowed appeal gets an order of its own', async () => {
  const appeal = await allowAppeal((await rejectDomicileApplication()).id);
  const order = await readIssuedDocument(server, appeal.id);
  expect(readPdfText(await downloadPdf(order))).toMatch(
    /Order on appeal.*is allowed/,
  );
});

test('an allowed appeal supersedes the rejection order', async () => {
  const { id } = await rejectDomicileApplication();
  const order = await readIssuedDocument(server, id);
  await allowAppeal(id);
  await server.runJobs();
  const { supersededAt } = await server.readDocument(`documents/${order.id}`);
  expect(supersededAt).not.toBeNull();
});

test('a rejection that was reopened before its job ran gets no order', async () => {
  const { id } = await rejectDomicileApplication();
  await allowAppeal(id);
  await server.runJobs();
  expect(await listDocumentKinds(id)).not.toContain('order');
});

describe('when the renderer throws', () => {
  async function approveWithBrokenRenderer() {
    const renderPdf = jest
      .spyOn(server.providers.documentEngine, 'renderPdf')
      .mockRejectedValue(new Error('renderer failure'));
    const { id } = await server.createApplication({
      serviceId: 'mh-birth',
      until: 'decided',
    });
    await server.runJobs();
    renderPdf.mockRestore();
    return id;
  }

  test('the decision stands', async () => {
    const id = await approveWithBrokenRenderer();
    expect((await readApplication(id)).status).toBe('approved');
  });

  test('a later attempt delivers the document', async () => {
    const id = await approveWithBrokenRenderer();
    server.advanceTime(HOUR_MS);
    await server.runJobs();
    expect((await readApplication(id)).status).toBe('delivered');
  });
});

test('jobs that run twice issue each document once', async () => {
  const { applicationId } = await issueSampleDocument(server, {
    serviceId: 'mh-birth',
  });
  const jobs = await server.listDocuments({
    collection: 'jobs',
    filters: [['payload.applicationId', '==', applicationId]],
  });
  for (const job of jobs) {
    await server.mergeDocument(`jobs/${job.id}`, {
      status: 'pending',
      lastError: 'lost',
    });
  }
  server.advanceTime(HOUR_MS);
  await server.runJobs();
  expect(await listDocumentKinds(applicationId)).toEqual([
    'ack',
    'certificate',
  ]);
});

test('the locker receives a certificate once when its outage ends', async () => {
  await server.setOutage('locker', true);
  const document = await issueSampleDocument(server, { serviceId: 'mh-birth' });
  expect(document.lockerPushed).toBe(false);

  await server.setOutage('locker', false);
  server.advanceTime(HOUR_MS);
  const { lockerPushed } = await readIssuedDocument(
    server,
    document.applicationId,
  );

  const pushes = await server.listMessages({ provider: 'locker' });
  expect(pushes.filter(push => push.text.includes(document.id))).toHaveLength(
    1,
  );
  expect(lockerPushed).toBe(true);
});

test("a definition's sample is not signed", async () => {
  const { tenant, departments, definitions } = SAMPLE_TENANTS[0];
  const pdf = await renderSamplePdf(await server.createContext(), {
    definition: definitions[0],
    tenant: { ...tenant, baseUrl },
    department: departments[0],
    language: 'en',
  });
  expect(checkPdfSignature(pdf)).toContain('does not contain any signatures');
});
