import { FORMAT_VERSION, tenantSchema } from '@arzi/domain';
import pRetry from 'p-retry';
import { createContext, type Server } from '../../functions/src/core/context';
import { publishQrKey } from '../../functions/src/documents/publishQrKey';
import { publishDefinition } from '../../functions/src/publishing/publishDefinition';
import { storeGrants } from '../../functions/src/staff/storeGrants';
import { PORTS } from '../emulators/ports';
import {
  LOOPBACK_HOST,
  PROJECT_ID,
  getFunctionUrl,
} from '../emulators/settings';
import { SAMPLE_TENANTS, type SampleTenant } from '../seed/catalogue';
import { LOGINS, TEST_PASSWORD, type Login } from '../seed/logins';

async function seedTenant(server: Server, sample: SampleTenant): Promise<void> {
  const { firestore } = server;
  const tenant = tenantSchema.parse({
    ...sample.tenant,
    baseUrl: getFunctionUrl(PORTS, 'web'),
  });
  const batch = firestore
    .batch()
    .set(firestore.doc(`tenants/${tenant.id}`), tenant);
  for (const collection of ['departments', 'offices', 'endpoints'] as const) {
    sample[collection].forEach(record =>
      batch.set(firestore.doc(`${collection}/${record.id}`), record),
    );
  }
  await batch.commit();
  const context = await createContext(server);
  await publishQrKey(context, tenant);
  for (const definition of sample.definitions) {
    await publishDefinition(context, definition);
  }
}

/** Creates a verified account with a profile, and with the test password. */
export async function createLogin(server: Server, login: Login): Promise<void> {
  const { uid, name, dob, gender, email, mobile, tenantId, grants } = login;
  await Promise.all([
    server.auth.createUser({
      uid,
      email,
      emailVerified: true,
      phoneNumber: mobile,
      password: TEST_PASSWORD,
    }),
    server.firestore.doc(`users/${uid}`).set({
      formatVersion: FORMAT_VERSION,
      uid,
      name,
      dob,
      gender,
      email,
      mobile,
    }),
  ]);
  if (grants.length > 0) {
    await storeGrants(server, { uid, tenantId, name, contact: email }, grants);
  }
}

/** Stores the sample tenants, publishes their services, and creates the test logins. */
export async function seedCatalogue(server: Server): Promise<void> {
  await Promise.all([
    ...SAMPLE_TENANTS.map(sample => seedTenant(server, sample)),
    ...LOGINS.map(login => createLogin(server, login)),
  ]);
}

/** Erases the main emulator project, with its clock offset and outages, then seeds the catalogue. */
export async function resetData(server: Server): Promise<void> {
  const urls = [
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/accounts`,
  ];
  // The emulator refuses to erase while a job holds a transaction open.
  await pRetry(
    async () => {
      for (const url of urls) {
        const response = await fetch(url, { method: 'DELETE' });
        if (!response.ok) {
          throw new Error(`DELETE ${url} returned status ${response.status}`);
        }
      }
    },
    { retries: 8, minTimeout: 200 },
  );
  await seedCatalogue(server);
}
