import { randomUUID } from 'node:crypto';
import { initializeApp, type App } from 'firebase-admin/app';
import { PORTS } from './ports';
import { LOOPBACK_HOST } from './settings';

/** An Admin SDK app for a Node process outside the functions emulator. */
export function createEmulatorApp(projectId: string): App {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return initializeApp({ projectId }, randomUUID());
}
