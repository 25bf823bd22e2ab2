import { deleteApp } from 'firebase-admin/app';
import { createServer } from '../../functions/src/core/createServer';
import { topUpWallet } from '../commands/paymentCommands';
import { resetData } from '../commands/seedCommands';
import { runJobs, runScheduledTasks } from '../commands/serverCommands';
import { createEmulatorApp } from '../emulators/createEmulatorApp';
import { PORTS } from '../emulators/ports';
import { LOOPBACK_HOST, PROJECT_ID } from '../emulators/settings';
import { createDevProviders } from '../functions/createDevProviders';
import { SAMPLE_TENANTS } from './catalogue';
import { seedApplications } from './seedApplications';

const WALLET_BALANCE_PAISE = 250_000;

function switchTriggers(operation: 'enable' | 'disable') {
  return fetch(
    `http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${operation}BackgroundTriggers`,
    { method: 'PUT' },
  );
}

/** Erases the emulators and seeds them. Jobs run in this process, which is far faster than through the trigger. */
export async function seedEmulators(applicationCount: number): Promise<void> {
  const app = createEmulatorApp(PROJECT_ID);
  const server = createServer(app, createDevProviders);
  await switchTriggers('disable');
  try {
    await resetData(server);
    await seedApplications(server, applicationCount);
    for (const { tenant } of SAMPLE_TENANTS) {
      await topUpWallet(server, `${tenant.id}-operator`, WALLET_BALANCE_PAISE);
    }
    await runScheduledTasks(server, 'escalateOverdueTasks');
    await runJobs(server);
  } finally {
    await switchTriggers('enable');
    await deleteApp(app);
  }
}
