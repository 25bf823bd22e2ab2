import { createHmac } from 'node:crypto';
import { globalAgent } from 'node:https';
import { z } from 'zod';
import { startHttpsServer } from '../../../test/support/startHttpsServer';
import { callConnector } from './connector';

const signingKey = 'k'.repeat(32);
let server;
beforeAll(async () => {
  server = await startHttpsServer({
    '/api/accept': response => response.end('{"accepted":true}'),
    '/api/decline': response => response.end('{"accepted":false}'),
    '/api/fail': response => response.writeHead(500).end(),
  });
  globalAgent.options.ca = server.certificate;
});
afterAll(() => server.stop());

function call(name, settings = { url: `${server.url}/api`, signingKey }) {
  const operation = {
    name,
    request: z.object({ text: z.string() }),
    response: z.object({ accepted: z.literal(true) }),
  };
  return callConnector(
    settings ?? undefined,
    operation,
    { text: 'नमस्कार' },
    'key1',
  );
}

test('signs the timestamp and body', async () => {
  await call('accept');

  const { headers, body } = server.requests.at(-1);
  expect(headers['x-arzi-signature']).toBe(
    createHmac('sha256', signingKey)
      .update(`${headers['x-arzi-timestamp']}.${body}`)
      .digest('hex'),
  );
});

test('sends the idempotency key', async () => {
  await call('accept');

  expect(server.requests.at(-1).headers['idempotency-key']).toBe('key1');
});

test.each(['decline', 'fail'])(
  'reports unavailable for the reply of %s',
  async name => {
    await expect(call(name)).rejects.toMatchObject({
      code: 'provider-unavailable',
    });
  },
);

test('reports unavailable when the provider is not configured', async () => {
  await expect(call('accept', null)).rejects.toMatchObject({
    code: 'provider-unavailable',
  });
});
