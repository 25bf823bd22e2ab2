import type { IncomingMessage } from 'node:http';
import { ArziError } from '@arzi/domain';
import express, { type Express } from 'express';
import { createContext, type Caller, type Server } from './context';
import { convertToHttpsError } from './httpsError';
import type { Route } from './route';

/** Google's front end appends the client's address, so only the last entry can be trusted. */
export function getIpAddress(request: IncomingMessage): string {
  const forwardedFor = request.headers['x-forwarded-for']?.toString();
  return (
    forwardedFor?.split(',').at(-1)?.trim() ??
    request.socket.remoteAddress ??
    'unknown'
  );
}

async function readCaller(
  server: Server,
  request: IncomingMessage,
): Promise<Caller | null> {
  const idToken = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (idToken === undefined) {
    return null;
  }
  const claims = await server.auth.verifyIdToken(idToken).catch(() => {
    throw new ArziError(
      'unauthenticated',
      'The ID token in the Authorization header is not valid',
    );
  });
  return { uid: claims.uid, claims };
}

/** Serves `routes`. A refusal has a callable's shape: `{ error: { message, details: { code } } }`. */
export function createWebApp(
  routes: Route[],
  getServer: () => Server,
): Express {
  const app = express().disable('x-powered-by');
  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      response.set('X-Content-Type-Options', 'nosniff');
      try {
        const server = getServer();
        const [context, caller] = await Promise.all([
          createContext(server),
          readCaller(server, request),
        ]);
        await route.invoke(
          { ...context, caller, ipAddress: getIpAddress(request) },
          request,
          response,
        );
      } catch (error) {
        const httpsError = convertToHttpsError(error);
        response
          .status(httpsError.httpErrorCode.status)
          .json({ error: httpsError.toJSON() });
      }
    });
  }
  return app;
}
