import { once } from 'node:events';
import { createServer } from 'node:http';
import { getErrorMessage } from '@arzi/domain';
import { LOOPBACK_HOST } from '../emulators/settings';
import { PORTS } from '../emulators/ports';
import { listInboxMessages } from './listInboxMessages';
import { renderInboxPage } from './InboxPage';

const INBOX_PORT = PORTS.preview + 1;

export async function startInbox() {
  const server = createServer(async (_request, response) => {
    try {
      const page = renderInboxPage(await listInboxMessages());
      response.setHeader('Content-Type', 'text/html; charset=utf-8').end(page);
    } catch (error) {
      response
        .writeHead(502, { 'Content-Type': 'text/plain' })
        .end(getErrorMessage(error));
    }
  });
  await once(server.listen(INBOX_PORT, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${INBOX_PORT}/`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
