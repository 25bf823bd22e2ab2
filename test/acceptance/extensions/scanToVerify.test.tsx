import { redeemTicketContract, revokeDocumentContract } from '@arzi/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  alterQrContent,
  forgeQrContent,
  issueSampleDocument,
  readIssuedDocument,
} from '../../../dev/seed/sampleDocuments';
import {
  dropNextResponse,
  press,
  remoteCommands,
  resetServer,
  setTime,
  startApp,
  typeText,
} from '../support';

const START_TIME = '2027-01-15T05:00:00Z';
let certificate;
let revokedCertificate;

const issueDocument = serviceId =>
  issueSampleDocument(remoteCommands, { serviceId });

beforeAll(async () => {
  await resetServer();
  await setTime(START_TIME);
  certificate = await issueDocument('mh-income');
  revokedCertificate = await issueDocument('mh-birth');
  await remoteCommands.callAs('mh-registrar', revokeDocumentContract.name, {
    documentId: revokedCertificate.id,
    reason: 'Issued in error',
  });
});
beforeEach(() => setTime(START_TIME));

async function scanCode(app, content, buttonName = 'Check a certificate') {
  await press(buttonName);
  await screen.findByTestId('qr-scanner-view');
  await act(async () => app.device.controls.scanQrCode(content));
}

async function scanInDesk(login, content) {
  const app = await startApp({ variant: 'workflow', login });
  await scanCode(app, content, 'Scan a QR code');
}

/** Signed out, with the tenants' keys cached by an earlier start. */
async function startOffline() {
  const app = await startApp({ tenant: 'mh' });
  await waitFor(() =>
    expect([...app.device.controls.storedItems.values()].join()).toContain(
      'qrPublicKeys',
    ),
  );
  await app.goOffline();
  await app.restart();
  return app;
}

describe('online, before sign-in', () => {
  test.each([
    ['This document is valid', () => certificate.qrPayload],
    ['Not valid: this code was altered', () => alterQrContent(certificate)],
    ['Not valid: this code is forged', () => forgeQrContent(certificate)],
    ['This document was revoked', () => revokedCertificate.qrPayload],
    ['This is not a document code', () => 'upi://pay?pa=shop@example'],
  ])('shows "%s"', async (expected, getContent) => {
    await scanCode(await startApp({ tenant: 'mh' }), getContent());
    expect(await screen.findByText(expected)).toBeTruthy();
  });

  test('shows an expired certificate as expired', async () => {
    await setTime('2028-01-15T05:00:00Z');
    await scanCode(await startApp({ tenant: 'mh' }), certificate.qrPayload);
    expect(await screen.findByText('This document has expired')).toBeTruthy();
  });

  test('Arzi Desk verifies a certificate too', async () => {
    await scanCode(
      await startApp({ variant: 'workflow' }),
      certificate.qrPayload,
    );
    expect(await screen.findByText('This document is valid')).toBeTruthy();
  });

  test('offers Settings when the camera is denied', async () => {
    const app = await startApp({ tenant: 'mh' });
    app.device.controls.setCameraPermission('denied');
    await press('Check a certificate');
    expect(
      await screen.findByRole('button', { name: 'Open Settings' }),
    ).toBeTruthy();
  });
});

describe('offline', () => {
  test.each([
    ['The signature is genuine', () => certificate.qrPayload],
    ['Not valid: this code was altered', () => alterQrContent(certificate)],
    ['This code may be forged', () => forgeQrContent(certificate)],
  ])('shows "%s"', async (expected, getContent) => {
    await scanCode(await startOffline(), getContent());
    expect(await screen.findByText(expected)).toBeTruthy();
  });

  test('says that revocation is checked only online, and checks it on reconnection', async () => {
    const app = await startOffline();
    await scanCode(app, revokedCertificate.qrPayload);
    await screen.findByText(/revoked .* is checked only online/);
    await app.goOnline();
    expect(await screen.findByText('This document was revoked')).toBeTruthy();
  });
});

describe('in Arzi Desk', () => {
  test("an acknowledgement's code opens its task", async () => {
    const { id } = await remoteCommands.createApplication({
      serviceId: 'mh-birth',
    });
    const slip = await readIssuedDocument(remoteCommands, id, 'ack');
    await scanInDesk('mh-registrar', slip.qrPayload);
    expect(await screen.findByRole('button', { name: 'Approve' })).toBeTruthy();
  });

  test('the registrar revokes a certificate with a reason', async () => {
    await scanInDesk(
      'mh-registrar',
      (await issueDocument('mh-birth')).qrPayload,
    );
    await press('Revoke document');
    await typeText('Reason', 'Duplicate entry');
    await press('Revoke');
    expect(await screen.findByText('This document was revoked')).toBeTruthy();
  });

  test('revoking without a reason shows an error', async () => {
    await scanInDesk('mh-admin', certificate.qrPayload);
    await press('Revoke document');
    await press('Revoke');
    expect(
      await screen.findByText('Enter the reason for revoking'),
    ).toBeTruthy();
  });

  test('a ticket is accepted on a retry after a lost response', async () => {
    await scanInDesk(
      'mh-gateKeeper',
      (await issueDocument('mh-park')).qrPayload,
    );
    dropNextResponse('redeemTicket');
    await press('Redeem ticket');
    await screen.findByRole('alert');
    await press('Redeem ticket');
    expect(await screen.findByText('Ticket accepted')).toBeTruthy();
  });

  test('a ticket that another gate has just redeemed is refused', async () => {
    const ticket = await issueDocument('mh-park');
    await scanInDesk('mh-gateKeeper', ticket.qrPayload);
    await screen.findByText('This document is valid');
    await remoteCommands.callAs('mh-gateKeeper', redeemTicketContract.name, {
      documentId: ticket.id,
      idempotencyKey: 'other-gate',
    });
    await press('Redeem ticket');
    expect(
      await screen.findByText('This ticket was already used'),
    ).toBeTruthy();
  });
});
