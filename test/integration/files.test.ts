import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_ANNEXURE_BYTES } from '@arzi/domain';
import { addUsage } from '../../functions/src/core/rateLimit';
import { hashBytes } from '../../functions/src/files/fileStore';
import { DAILY_QUOTA_BYTES } from '../../functions/src/files/uploadRoute';
import { createTestServer } from '../support/createTestServer';

const DAY_MS = 24 * 60 * 60_000;
const server = createTestServer();
let baseUrl;
let owner;

beforeAll(async () => {
  baseUrl = await server.serveRoutes();
});
beforeEach(async () => {
  owner = await createAccount();
});
afterAll(() => server.stop());

async function createAccount() {
  const { uid } = await server.auth.createUser({});
  const idToken = await server.createIdToken(uid);
  return { uid, headers: { Authorization: `Bearer ${idToken}` } };
}

function createPdf(size = 100) {
  return Buffer.concat([Buffer.from('%PDF-'), randomBytes(size - 5)]);
}

function upload(id, bytes, { account = owner, ...overrides } = {}) {
  const query = { name: 'proof.pdf', sha256: hashBytes(bytes), ...overrides };
  return fetch(`${baseUrl}/files/${id}?${new URLSearchParams(query)}`, {
    method: 'PUT',
    headers: { ...account.headers, 'Content-Type': 'application/pdf' },
    body: bytes,
  });
}

async function uploadNewFile(bytes = createPdf(), options = {}) {
  const id = randomUUID();
  expect((await upload(id, bytes, options)).status).toBe(204);
  return id;
}

function download(id, account = owner) {
  return fetch(`${baseUrl}/files/${id}`, { headers: account.headers });
}

async function downloadHash(id) {
  return hashBytes(new Uint8Array(await (await download(id)).arrayBuffer()));
}

async function getRefusalCode(request) {
  return (await (await request).json()).error.details.code;
}

async function countChunks(id) {
  const chunks = await server.firestore.collection('chunks').listDocuments();
  return chunks.filter(chunk => chunk.id.startsWith(id)).length;
}

async function cleanUpAfter(dayCount) {
  server.advanceTime(dayCount * DAY_MS);
  await server.runScheduledTasks('cleanUpFiles');
}

describe('upload', () => {
  test('a file of exactly 5 MB comes back unchanged', async () => {
    const bytes = createPdf(MAX_ANNEXURE_BYTES);
    expect(await downloadHash(await uploadNewFile(bytes))).toBe(
      hashBytes(bytes),
    );
  });

  test('refuses one byte more than 5 MB', async () => {
    const request = upload(randomUUID(), createPdf(MAX_ANNEXURE_BYTES + 1));
    expect(await getRefusalCode(request)).toBe('file-too-large');
  });

  test('refuses HTML that is labelled as a PDF', async () => {
    const request = upload(randomUUID(), Buffer.from('<html></html>'));
    expect(await getRefusalCode(request)).toBe('file-type-unsupported');
  });

  test('refuses content that lost bytes on the way', async () => {
    const bytes = createPdf();
    const request = upload(randomUUID(), bytes.subarray(0, 50), {
      sha256: hashBytes(bytes),
    });
    expect(await getRefusalCode(request)).toBe('invalid-request');
  });

  test('refuses a signed-out caller', async () => {
    const request = upload(randomUUID(), createPdf(), { account: {} });
    expect(await getRefusalCode(request)).toBe('unauthenticated');
  });

  test('accepts the same file again', async () => {
    const bytes = createPdf();
    expect((await upload(await uploadNewFile(bytes), bytes)).status).toBe(204);
  });

  test('refuses other content under an existing id', async () => {
    const request = upload(await uploadNewFile(), createPdf());
    expect(await getRefusalCode(request)).toBe('already-exists');
  });

  test("refuses another account's id", async () => {
    const bytes = createPdf();
    const account = await createAccount();
    const request = upload(await uploadNewFile(bytes), bytes, { account });
    expect(await getRefusalCode(request)).toBe('already-exists');
  });

  test('of two concurrent uploads of one id, one is stored whole', async () => {
    const id = randomUUID();
    const contents = [createPdf(2_000_000), createPdf(2_000_000)];
    const responses = await Promise.all(
      contents.map(bytes => upload(id, bytes)),
    );
    const accepted = contents.filter((_, index) => responses[index].ok);
    expect(accepted.map(hashBytes)).toEqual([await downloadHash(id)]);
  });

  test('refuses a file past the daily quota', async () => {
    await uploadNewFile();
    await addUsage(
      await server.createContext(),
      { key: `uploads ${owner.uid}`, windowMs: DAY_MS },
      DAILY_QUOTA_BYTES,
    );
    const request = upload(randomUUID(), createPdf());
    expect(await getRefusalCode(request)).toBe('quota-exceeded');
  });
});

describe('download', () => {
  test('refuses another account', async () => {
    const request = download(await uploadNewFile(), await createAccount());
    expect(await getRefusalCode(request)).toBe('permission-denied');
  });

  test('refuses an export to an owner who is no longer an administrator', async () => {
    const id = await uploadNewFile();
    await server.mergeDocument(`files/${id}`, { purpose: 'export' });
    expect(await getRefusalCode(download(id))).toBe('permission-denied');
  });

  test('serves the detected type as an attachment, whatever the name holds', async () => {
    const name = 'दाखला"\r\nX-Injected: 1.html';
    const { headers } = await download(
      await uploadNewFile(createPdf(), { name }),
    );
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toMatch(/^attachment;/);
    expect(headers.has('x-injected')).toBe(false);
  });
});

describe('clean-up', () => {
  test('keeps an unreferenced file for six days', async () => {
    const id = await uploadNewFile();
    await cleanUpAfter(6);
    expect((await download(id)).status).toBe(200);
  });

  test('deletes an abandoned file with its chunks', async () => {
    const id = await uploadNewFile();
    await cleanUpAfter(8);
    expect(await getRefusalCode(download(id))).toBe('file-missing');
    expect(await countChunks(id)).toBe(0);
  });

  test('keeps a file that an application references', async () => {
    const id = await uploadNewFile();
    await server.mergeDocument(`files/${id}`, { applicationIds: ['any'] });
    await cleanUpAfter(8);
    expect(await countChunks(id)).toBe(1);
  });

  test('keeps a file for as long as a draft lists it', async () => {
    const id = await uploadNewFile();
    const draft = server.firestore.doc(`users/${owner.uid}/drafts/any`);
    await draft.set({ fileIds: [id] });
    await cleanUpAfter(8);
    expect(await countChunks(id)).toBe(1);
    await draft.delete();
    await cleanUpAfter(8);
    expect(await countChunks(id)).toBe(0);
  });

  test('deletes the chunks of an upload that wrote no manifest', async () => {
    const id = await uploadNewFile();
    await server.firestore.doc(`files/${id}`).delete();
    await cleanUpAfter(8);
    expect(await countChunks(id)).toBe(0);
  });
});
