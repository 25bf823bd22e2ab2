import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Providers } from '../providers';

/** Everything that a handler depends on. An entry point or a test builds it. */
export interface Server {
  firestore: Firestore;
  auth: Auth;
  providers: Providers;
}

/** One invocation. The clock is read once, so all of its writes agree on the time. */
export interface Context extends Server {
  now: Date;
}

export interface Caller {
  uid: string;
  /** The verified ID token's claims. */
  claims: Record<string, unknown>;
}

export interface PublicContext extends Context {
  caller: Caller | null;
  ipAddress: string;
}

export interface CallerContext extends PublicContext {
  caller: Caller;
}

export async function createContext(server: Server): Promise<Context> {
  return { ...server, now: await server.providers.clock.readTime() };
}
