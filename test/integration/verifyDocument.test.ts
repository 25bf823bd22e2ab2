import { randomUUID } from 'node:crypto';
import {
  createQrKey,
  redeemTicketContract,
  revokeDocumentContract,
  verifyDocumentContract,
} from '@arzi/domain';
import { getLogin } from '../../dev/seed/logins';
import {
  alterQrContent,
  forgeQrContent,
  issueSampleDocument,
} from '../../dev/seed/sampleDocuments';
import { createTestServer, START_TIME } from '../support/createTestServer';

const server = createTestServer();
let baseUrl;
let certificate;

beforeAll(async () => {
  await server.seedCatalogue();
  baseUrl = await server.serveRoutes();
  certificate = await issueCertificate({ childName: '<b>Anvi</b> & Co' });
});
afterEach(() => {
  jest.restoreAllMocks();
  server.setTime(START_TIME);
});
afterAll(() => server.stop());

function issueCertificate(values = {}) {
  return issueSampleDocument(server, { serviceId: 'mh-birth', values });
}

function issueTicket(values = {}) {
  return issueSampleDocument(server, { serviceId: 'mh-park', values });
}

function requestPage(url, query = '?lang=en', headers = {}) {
  return fetch(baseUrl + url.match(/\/[vd]\/[^/]+$/)[0] + query, { headers });
}

async function readPage(...parameters) {
  return (await requestPage(...parameters)).text();
}

function verify(document, uid = null) {
  return server.call(uid, verifyDocumentContract, {
    qrContent: document.qrPayload,
  });
}

function revoke(document, uid = 'mh-registrar', reason = 'Issued in error') {
  return server.call(uid, revokeDocumentContract, {
    documentId: document.id,
    reason,
  });
}

function redeem(ticket, idempotencyKey = randomUUID(), uid = 'mh-gateKeeper') {
  return server.call(uid, redeemTicketContract, {
    documentId: ticket.id,
    idempotencyKey,
  });
}

describe('the verification page', () => {
  test.each(['qrPayload', 'url'])(
    'shows a document as valid at its %s',
    async key => {
      expect(await readPage(certificate[key])).toContain(
        'This document is valid',
      );
    },
  );

  test('shows a configured field as text', async () => {
    expect(await readPage(certificate.url)).toContain(
      '&lt;b&gt;Anvi&lt;/b&gt; &amp; Co',
    );
  });

  test('refers to a font that is served', async () => {
    const response = await requestPage(certificate.url);
    const [, fontPath] = (await response.text()).match(/url\((.+?)\)/);
    const { headers } = await fetch(new URL(fontPath, response.url));
    expect(headers.get('content-type')).toBe('font/woff2');
  });

  test('shows no other field', async () => {
    expect(await readPage(certificate.url)).not.toContain('Rural Hospital');
  });

  test('shows an altered payload as not valid, without its details', async () => {
    const page = await readPage(alterQrContent(certificate));
    expect(page).toContain('Not valid: this code was altered');
    expect(page).not.toContain('MH-BIRTH');
  });

  test('shows a code without its signature as not valid', async () => {
    const page = await readPage(certificate.qrPayload.replace(/\.[\w-]+$/, ''));
    expect(page).toContain('Not valid');
  });

  test('shows a code from another key as forged', async () => {
    expect(await readPage(forgeQrContent(certificate))).toContain('is forged');
  });

  test('answers an unknown address with status 404', async () => {
    expect((await requestPage('/d/unknown')).status).toBe(404);
  });

  test('shows a ticket as expired on the day after the visit', async () => {
    const ticket = await issueTicket();
    server.setTime('2027-01-12T05:00:00Z');
    expect(await readPage(ticket.qrPayload)).toContain('has expired');
  });

  test('shows a revocation without its reason', async () => {
    const document = await issueCertificate();
    await revoke(document);
    const page = await readPage(document.qrPayload);
    expect(page).toContain('This document was revoked');
    expect(page).not.toContain('Issued in error');
  });

  test.each([
    ['hi-IN,en;q=0.5', 'hi'],
    ['ta', 'mr'],
  ])('answers Accept-Language %s in %s', async (header, expected) => {
    const page = await readPage(certificate.url, '', {
      'Accept-Language': header,
    });
    expect(page).toContain(`<html lang="${expected}"`);
  });
});

test.each([
  [null, false],
  ['citizen', false],
  ['mh-engineer', false],
  ['mh-registrar', true],
])('a scan by %s reveals the application id: %s', async (uid, expected) => {
  const { applicationId } = await verify(certificate, uid);
  expect(applicationId).toBe(expected ? certificate.applicationId : null);
});

test('documents from before and after a key rotation both verify', async () => {
  const newKey = createQrKey(new Uint8Array(32).fill(9));
  jest
    .spyOn(server.providers.documentEngine, 'getQrKey')
    .mockResolvedValue(newKey);
  const laterCertificate = await issueCertificate();

  const { qrPublicKeys } = await server.readDocument('tenants/mh');
  expect(Object.keys(qrPublicKeys)).toHaveLength(2);
  expect((await verify(certificate)).status).toBe('valid');
  expect((await verify(laterCertificate)).status).toBe('valid');
});

describe('revocation', () => {
  test("is allowed to the department's administrator", async () => {
    const { status } = await revoke(await issueCertificate(), 'mh-admin');
    expect(status).toBe('revoked');
  });

  test.each(['citizen', 'mh-clerk', 'mh-operator', 'tn-admin'])(
    'is refused to %s',
    async uid => {
      await expect(revoke(certificate, uid)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  test('is refused to the deciding role of another office', async () => {
    await server.createLogin({
      ...getLogin('mh-registrar'),
      uid: 'mulshi-registrar',
      email: 'mulshi-registrar@example.test',
      mobile: '+919000009999',
      grants: [
        { role: 'registrar', departmentId: 'mh-health', officeId: 'mh-mulshi' },
      ],
    });
    await expect(revoke(certificate, 'mulshi-registrar')).rejects.toMatchObject(
      {
        code: 'permission-denied',
      },
    );
  });

  test('needs a reason', async () => {
    await expect(
      revoke(certificate, 'mh-registrar', ' '),
    ).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });
});

describe('redemption', () => {
  test('admits one of two simultaneous scans', async () => {
    const ticket = await issueTicket();
    const results = await Promise.all([redeem(ticket), redeem(ticket)]);
    expect(results.filter(result => result.isAdmitted)).toHaveLength(1);
  });

  test('admits a replay of the request that redeemed the ticket', async () => {
    const ticket = await issueTicket();
    await redeem(ticket, 'first-scan');
    expect((await redeem(ticket, 'first-scan')).isAdmitted).toBe(true);
  });

  test('does not admit an expired ticket', async () => {
    const ticket = await issueTicket();
    server.setTime('2027-01-12T05:00:00Z');
    expect(await redeem(ticket)).toMatchObject({
      isAdmitted: false,
      status: 'expired',
    });
  });

  test('does not admit a ticket before its visit date', async () => {
    const ticket = await issueTicket({ visitDate: '2027-01-13' });
    expect(await redeem(ticket)).toMatchObject({
      isAdmitted: false,
      status: 'upcoming',
    });
  });

  test('admits a ticket on its visit date after an early scan', async () => {
    const ticket = await issueTicket({ visitDate: '2027-01-13' });
    await redeem(ticket);
    server.setTime('2027-01-13T05:00:00Z');
    expect((await redeem(ticket)).isAdmitted).toBe(true);
  });

  test.each(['citizen', 'mh-registrar'])('is refused to %s', async uid => {
    await expect(
      redeem(await issueTicket(), randomUUID(), uid),
    ).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
