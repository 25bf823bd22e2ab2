import { setTimeout as delay } from 'node:timers/promises';
import { getErrorMessage } from '@arzi/domain';
import { remoteCommands } from './commands/remoteCommands';
import { PORTS } from './emulators/ports';
import { getFunctionUrl } from './emulators/settings';
import { startEmulators } from './emulators/startEmulators';
import { startInbox } from './inbox/startInbox';
import { startPreview } from './preview/startPreview';
import { LOGINS, TEST_PASSWORD } from './seed/logins';
import { seedEmulators } from './seed/seedEmulators';
import { startMetro } from './startMetro';

const SAMPLE_APPLICATION_COUNT = 300;
const SEED_MARKER_PATH = 'devState/seed';
const SCHEDULE_INTERVAL_MS = 60_000;

const runningServers: { stop(): Promise<void> }[] = [];
let isStopping = false;

function trackServer<Server extends { stop(): Promise<void> }>(server: Server) {
  runningServers.push(server);
  return server;
}

async function stopDevelopment(exitCode: number) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  console.log('\nSaving the emulator data and stopping…');
  await Promise.allSettled(runningServers.map(server => server.stop()));
  process.exit(exitCode);
}

/** The marker is written last, so an interrupted seed starts again. */
async function seedOnce() {
  if (await remoteCommands.readDocument(SEED_MARKER_PATH)) {
    return;
  }
  console.log('Seeding the sample data (first start only)…');
  await seedEmulators(SAMPLE_APPLICATION_COUNT);
  await remoteCommands.mergeDocument(SEED_MARKER_PATH, { isComplete: true });
}

/** The emulator runs no scheduled function. */
async function runScheduleForever() {
  while (!isStopping) {
    await remoteCommands
      .runScheduledTasks()
      .catch(error =>
        console.error(`A scheduled task failed: ${getErrorMessage(error)}`),
      );
    await delay(SCHEDULE_INTERVAL_MS);
  }
}

function printSummary(urlsByName: Record<string, string>) {
  console.log(
    `\nTest logins (password ${TEST_PASSWORD}, or an OTP from the inbox)`,
  );
  for (const { email, mobile } of LOGINS) {
    console.log(`  ${email.padEnd(42)}${mobile}`);
  }
  console.log('\nArzi is running');
  for (const [name, url] of Object.entries(urlsByName)) {
    console.log(`  ${name.padEnd(14)}${url}`);
  }
  console.log(
    '\nCtrl-C stops everything. Delete .dev/emulator-data to start afresh.',
  );
}

async function startDevelopment() {
  console.log('Starting the Firebase emulators…');
  trackServer(await startEmulators());
  await seedOnce();
  const metro = trackServer(startMetro());
  const preview = trackServer(await startPreview());
  const inbox = trackServer(await startInbox());
  const webUrl = getFunctionUrl(PORTS, 'web');
  printSummary({
    Arzi: `${preview.url}?variant=citizen`,
    'Arzi Desk': `${preview.url}?variant=workflow`,
    'Arzi Studio': `${webUrl}/studio/`,
    'Public pages': `${webUrl}/mh`,
    Inbox: inbox.url,
    Metro: metro.url,
  });
  await runScheduleForever();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopDevelopment(0));
}
startDevelopment().catch(error => {
  if (!isStopping) {
    console.error(error);
  }
  return stopDevelopment(1);
});
