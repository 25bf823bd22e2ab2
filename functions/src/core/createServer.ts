import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Providers } from '../providers';
import type { Server } from './context';

type ProvidersFactory = (firestore: Firestore) => Providers;

export function createServer(
  app: App,
  createProviders: ProvidersFactory,
): Server {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    firestore,
    auth: getAuth(app),
    providers: createProviders(firestore),
  };
}

/** Defers `createServer` to the first request, because deployment loads the code without its secrets. */
export function createLazyServer(
  createApp: () => App,
  createProviders: ProvidersFactory,
): () => Server {
  let server: Server | undefined;
  return () => (server ??= createServer(createApp(), createProviders));
}
