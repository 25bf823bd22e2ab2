import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { getErrorMessage, tenantSchema } from '@arzi/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createTenant } from './src/administration/createTenant';

const USAGE =
  'Usage: npm run create-tenant -- --project PROJECT_ID --file tenant.json --admin EMAIL';

async function runCommand(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { project, file, admin } = parseArgs({
    options: { project: stringOption, file: stringOption, admin: stringOption },
  }).values;
  if (!project || !file || !admin) {
    throw new Error(USAGE);
  }
  // TextDecoder drops a byte-order mark.
  const tenant = tenantSchema.parse(
    JSON.parse(new TextDecoder().decode(await readFile(file))),
  );
  const app = initializeApp({ projectId: project });
  const link = await createTenant(
    { firestore: getFirestore(app), auth: getAuth(app) },
    tenant,
    admin,
  );
  console.log(
    `Created tenant ${tenant.id}. ${admin} sets a password at:\n${link}`,
  );
}

runCommand().catch((error: unknown) => {
  console.error(
    error instanceof z.ZodError
      ? z.prettifyError(error)
      : getErrorMessage(error),
  );
  process.exitCode = 1;
});
