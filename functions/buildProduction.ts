import { existsSync, readFileSync } from 'node:fs';
import { FUNCTIONS_REGION } from '@arzi/domain';
import { build } from 'esbuild';
import { z } from 'zod';
import { buildStudio } from './buildStudio';
import { prepareFunctionsPackage } from './bundleFunctions';

const SETTINGS_PATH = 'app-settings.json';
const firebaseOptionsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  appId: z.string().min(1),
});

/** Returns null when the file is missing, so that a fresh clone builds. */
function readFirebaseOptions() {
  if (!existsSync(SETTINGS_PATH)) {
    console.warn(
      `${SETTINGS_PATH} is missing, so this build of Studio cannot sign in; see docs/studio.md`,
    );
    return null;
  }
  return firebaseOptionsSchema.parse(
    JSON.parse(readFileSync(SETTINGS_PATH, 'utf8')),
  );
}

function listFirebaseOrigins(projectId: string): string[] {
  return [
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    'https://firestore.googleapis.com',
    `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  ];
}

async function buildProduction(packageDirectory: string) {
  const firebaseOptions = readFirebaseOptions();
  await build(
    await prepareFunctionsPackage('functions/src/index.ts', packageDirectory),
  );
  await buildStudio({
    rootDirectory: 'studio',
    packageDirectory,
    connectOrigins: firebaseOptions
      ? listFirebaseOrigins(firebaseOptions.projectId)
      : [],
    constants: { FIREBASE_OPTIONS: JSON.stringify(firebaseOptions) },
  });
}

void buildProduction(process.argv[2] ?? 'build/functions');
