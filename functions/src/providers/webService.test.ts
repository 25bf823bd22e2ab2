import { Agent } from 'node:https';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { startHttpsServer } from '../../../test/support/startHttpsServer';
import { createWebServiceClient } from './webService';

let server;
beforeAll(async () => {
  server = await startHttpsServer({
    '/dues': response => response.end('{"amount":5}'),
    '/redirect': response =>
      response.writeHead(307, { Location: '/dues' }).end(),
    '/large': response => response.end('0'.repeat(300 * 1024)),
    '/silent': () => {},
  });
});
afterAll(() => server.stop());

const post = (url, timeoutMs) =>
  createWebServiceClient(new Agent({ ca: server.certificate }), timeoutMs).post(
    url,
    {},
    'key',
  );

test('returns the JSON reply', async () => {
  expect(await post(`${server.url}/dues`)).toEqual({ amount: 5 });
});

test('does not follow a redirect', async () => {
  await expect(post(`${server.url}/redirect`)).rejects.toThrow(
    'status code 307',
  );
});

test('refuses a reply above the size limit', async () => {
  await expect(post(`${server.url}/large`)).rejects.toThrow('maxContentLength');
});

test('gives up at the timeout', async () => {
  await expect(post(`${server.url}/silent`, 50)).rejects.toMatchObject({
    code: 'provider-unavailable',
  });
});

test('refuses plain HTTP', async () => {
  await expect(post(server.url.replace('https', 'http'))).rejects.toThrow(
    'does not use HTTPS',
  );
});

test("production's agent refuses a private address", async () => {
  const client = createWebServiceClient(
    new RequestFilteringHttpsAgent({ ca: server.certificate }),
  );

  await expect(client.post(`${server.url}/dues`, {}, 'key')).rejects.toThrow(
    'not allowed',
  );
});
