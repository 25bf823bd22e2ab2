import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseClientOptions {
  /** Also scopes the stored sign-in, so it must be the same on every start. */
  appName: string;
  firebaseOptions: FirebaseOptions;
  region: string;
  persistence: Persistence;
}

export function createFirebaseClient({
  appName,
  firebaseOptions,
  region,
  persistence,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(firebaseOptions, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, region),
  };
}
