import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp } from 'firebase-admin/app';
import { bindCommands } from '../../dev/commands';
import { createEmulatorApp } from '../../dev/emulators/createEmulatorApp';
import { createDevProviders } from '../../dev/functions/createDevProviders';
import { createContext } from '../../functions/src/core/context';
import { createServer } from '../../functions/src/core/createServer';
import { createWebApp } from '../../functions/src/core/webApp';
import { ROUTES } from '../../functions/src/features';

export const START_TIME = '2027-01-11T05:00:00.000Z';

/**
 * The handlers in this process, on an emulator project of their own. The project has no
 * triggers, so jobs run only on `runJobs()`, and the clock moves only when a test moves it.
 */
export function createTestServer(providerOverrides = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = createEmulatorApp(projectId);
  let timeMs = Date.parse(START_TIME);
  const server = createServer(app, firestore => ({
    ...createDevProviders(firestore),
    clock: { readTime: async () => new Date(timeMs) },
    ...providerOverrides,
  }));
  const commands = bindCommands(server);
  const listeners = [];

  return {
    ...server,
    ...commands,
    projectId,
    createContext: () => createContext(server),
    call: (uid, contract, request) =>
      commands.callAs(uid, contract.name, request),
    setTime(instant) {
      timeMs = Date.parse(instant);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
    /** Serves the `web` function's routes on loopback and returns their base URL. */
    async serveRoutes() {
      const keepRawBody = {
        limit: '32mb',
        verify: (request, _response, rawBody) =>
          Object.assign(request, { rawBody }),
      };
      const listener = express()
        .use(
          express.json(keepRawBody),
          express.urlencoded(keepRawBody),
          express.raw({ ...keepRawBody, type: '*/*' }),
        )
        .use(createWebApp(ROUTES, () => server))
        .listen(0, '127.0.0.1');
      listeners.push(listener);
      await once(listener, 'listening');
      return `http://127.0.0.1:${listener.address().port}`;
    },
    /** An unsigned ID token, which the Admin SDK accepts when it uses the Auth emulator. */
    async createIdToken(uid) {
      const { customClaims } = await server.auth.getUser(uid);
      const issuedAt = Math.ceil(Date.now() / 1000);
      const claims = {
        ...customClaims,
        sub: uid,
        aud: projectId,
        iss: `https://securetoken.google.com/${projectId}`,
        iat: issuedAt,
        auth_time: issuedAt,
        exp: issuedAt + 3600,
      };
      const encode = part =>
        Buffer.from(JSON.stringify(part)).toString('base64url');
      return `${encode({ alg: 'none', typ: 'JWT' })}.${encode(claims)}.`;
    },
    async stop() {
      listeners.forEach(listener => listener.close());
      await deleteApp(app);
    },
  };
}
