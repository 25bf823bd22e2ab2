import {
  confirmESignContract,
  hashContent,
  startESignContract,
} from '@arzi/domain';
import { createTestServer, START_TIME } from '../support/createTestServer';

const contentHashes = [hashContent({ answer: 1 })];

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterEach(() => server.setOutage('eSign', false));
afterAll(() => server.stop());

const start = (overrides = {}, uid = 'citizen') =>
  server.call(uid, startESignContract, {
    contentHashes,
    description: 'Income certificate',
    language: 'en',
    ...overrides,
  });
const confirm = ({ signatureId }, uid = 'citizen') =>
  server.call(uid, confirmESignContract, { signatureId });
const readSignature = ({ signatureId }) =>
  server.readDocument(`signatures/${signatureId}`);

test("the provider's answer signs the hashes that the session started with", async () => {
  const session = await start();
  await server.answerESignPage(session.pageUrl, 'signed');
  await confirm(session);

  expect(await readSignature(session)).toMatchObject({
    status: 'signed',
    signerName: 'Asha Kulkarni',
    contentHashes,
    signedAt: START_TIME,
  });
});

test('confirming without signing on the page signs nothing', async () => {
  expect(await confirm(await start())).toEqual({
    status: 'started',
    signedAt: null,
  });
});

test('a failure at the provider is recorded', async () => {
  const session = await start();
  await server.answerESignPage(session.pageUrl, 'failed');

  expect((await confirm(session)).status).toBe('failed');
});

test('a repeated confirmation keeps the first time', async () => {
  const session = await start();
  await server.answerESignPage(session.pageUrl, 'signed');
  const firstAnswer = await confirm(session);
  server.advanceTime(60_000);

  expect(await confirm(session)).toEqual(firstAnswer);
});

test('an unavailable provider leaves the session unsigned', async () => {
  const session = await start();
  await server.answerESignPage(session.pageUrl, 'signed');
  await server.setOutage('eSign', true);

  await expect(confirm(session)).rejects.toMatchObject({
    code: 'provider-unavailable',
  });
  expect((await readSignature(session)).status).toBe('started');
});

test('another account cannot confirm the session', async () => {
  await expect(confirm(await start(), 'citizen2')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('an operator names the walk-in as the signer', async () => {
  const session = await start({ signerName: 'Sunita Pawar' }, 'mh-operator');

  expect((await readSignature(session)).signerName).toBe('Sunita Pawar');
});

test('a citizen cannot name another signer', async () => {
  await expect(start({ signerName: 'Sunita Pawar' })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
