import { once } from 'node:events';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';

/** A loopback HTTPS server that records each request and answers with `handlersByPath`. */
export async function startHttpsServer(handlersByPath) {
  const subjectAltName = {
    name: 'subjectAltName',
    altNames: [{ type: 7, ip: '127.0.0.1' }],
  };
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: 'test' }],
    { algorithm: 'sha256', extensions: [subjectAltName] },
  );
  const requests = [];
  const server = createServer({ cert, key }, async (request, response) => {
    requests.push({
      path: request.url,
      headers: request.headers,
      body: await text(request),
    });
    handlersByPath[request.url](response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `https://127.0.0.1:${server.address().port}`,
    certificate: cert,
    requests,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
