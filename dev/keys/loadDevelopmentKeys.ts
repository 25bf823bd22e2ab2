import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  signingKeysSchema,
  type SigningKeys,
} from '../../functions/src/documents/signingKeys';
import { generateSigningKeys } from './generateSigningKeys';

/** Several processes may start at once. A hard link lets only the first publish its keys. */
async function createKeysFile(keysPath: string): Promise<void> {
  const temporaryPath = `${keysPath}.${randomUUID()}`;
  await mkdir(path.dirname(keysPath), { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(await generateSigningKeys()), {
    mode: 0o600,
  });
  try {
    await link(temporaryPath, keysPath);
  } catch (error) {
    if (!existsSync(keysPath)) {
      throw error;
    }
  } finally {
    await rm(temporaryPath);
  }
}

/** Reads `.dev/signing-keys.json` under `rootDirectory`, generating it on first use. */
export async function loadDevelopmentKeys(
  rootDirectory: string,
): Promise<SigningKeys> {
  const keysPath = path.join(rootDirectory, '.dev', 'signing-keys.json');
  if (!existsSync(keysPath)) {
    await createKeysFile(keysPath);
  }
  return signingKeysSchema.parse(JSON.parse(await readFile(keysPath, 'utf8')));
}
