import { revokeDocumentContract } from '@arzi/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { issueSampleDocument } from '../../../dev/seed/sampleDocuments';
import { checkPdfSignature } from '../../support/inspectPdf';
import {
  press,
  remoteCommands,
  resetServer,
  setTime,
  startApp,
} from '../support';

let certificate;

beforeEach(async () => {
  await resetServer();
  await setTime('2027-01-15T05:00:00Z');
  certificate = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-income',
  });
});

async function openMyDocuments() {
  await press('Profile', 'tab');
  await press('My documents');
}

async function openCertificate() {
  await openMyDocuments();
  await press(/Valid until/);
  await screen.findByText('Your certificate');
}

/** Starts online until the background sync has stored the certificate, then restarts offline. */
async function startOfflineAfterSync() {
  const app = await startApp({ login: 'citizen' });
  await waitFor(() =>
    expect([...app.device.controls.storedItems.keys()]).toContain(
      `arzi/account/citizen/documents/${certificate.id}`,
    ),
  );
  await app.goOffline();
  await app.restart();
  return app;
}

test('lists an issued certificate with its validity', async () => {
  await startApp({ login: 'citizen' });
  await openMyDocuments();
  expect(await screen.findByText('Valid until 14 January 2028')).toBeTruthy();
});

test('marks a certificate as expired after its last day', async () => {
  await startApp({ login: 'citizen' });
  await setTime('2028-01-15T05:00:00Z');
  await openMyDocuments();
  expect(await screen.findByText('Expired')).toBeTruthy();
});

test('shares the signed PDF offline without its having been opened', async () => {
  const app = await startOfflineAfterSync();
  await openCertificate();
  await press('Share');

  const { sharedFiles } = app.device.controls;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(checkPdfSignature(sharedFiles[0].bytes)).toContain(
    'Signature is Valid',
  );
});

test.each([
  ['Download', 'savedFiles'],
  ['Print', 'printedFiles'],
])(
  '%s hands over the PDF under its application number',
  async (label, record) => {
    const app = await startApp({ login: 'citizen' });
    await openCertificate();
    await press(label);
    await waitFor(() =>
      expect(app.device.controls[record]).toMatchObject([
        { displayName: `${certificate.applicationNumber}.pdf` },
      ]),
    );
  },
);

test('shows the PDF in the viewer', async () => {
  await startApp({ login: 'citizen' });
  await openCertificate();
  await press('View the PDF');
  expect(await screen.findByTestId('file-viewer')).toBeTruthy();
});

test('tells the holder why a certificate was revoked', async () => {
  await remoteCommands.callAs('mh-admin', revokeDocumentContract.name, {
    documentId: certificate.id,
    reason: 'The income was misstated.',
  });
  await startApp({ login: 'citizen' });
  await openCertificate();
  expect(await screen.findByText('The income was misstated.')).toBeTruthy();
});

test("shows the next person on the phone none of the first one's documents", async () => {
  const app = await startOfflineAfterSync();
  await app.goOnline();
  await app.restart({ login: 'citizen2' });
  await openMyDocuments();
  expect(await screen.findByText('No documents yet')).toBeTruthy();
});
