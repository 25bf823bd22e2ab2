import { setTimeout as delay } from 'node:timers/promises';
import { jobSchema, type QuerySpec } from '@arzi/domain';
import { createContext, type Server } from '../../functions/src/core/context';
import { buildQuery, listRecords } from '../../functions/src/core/records';
import {
  CALLABLES,
  JOB_HANDLERS,
  SCHEDULED_TASKS,
} from '../../functions/src/features';
import { runDueJobs } from '../../functions/src/jobs/runJob';
import {
  CLOCK_PATH,
  OUTAGES_PATH,
  type DevMessage,
} from '../functions/fakeState';
import { createCallerContext } from './createCallerContext';

const JOB_POLL_INTERVAL_MS = 50;

/** Calls a callable as `uid`, or signed out when `uid` is null. */
export async function callAs(
  server: Server,
  uid: string | null,
  callableName: string,
  request: unknown,
): Promise<unknown> {
  const callable = CALLABLES.find(
    candidate => candidate.contract.name === callableName,
  );
  if (callable === undefined) {
    throw new Error(`callableName ${callableName} is not registered`);
  }
  const context =
    uid === null
      ? {
          ...(await createContext(server)),
          caller: null,
          ipAddress: '127.0.0.1',
        }
      : await createCallerContext(server, uid);
  return callable.invoke(context, request);
}

async function hasRunningJob(server: Server): Promise<boolean> {
  const pendingJobs = await listRecords(
    server,
    { collection: 'jobs', filters: [['status', '==', 'pending']] },
    jobSchema,
  );
  return pendingJobs.some(job => job.attempts > 0 && job.lastError === null);
}

/** Runs due jobs, and those they cause, and waits for first attempts that the trigger has claimed. */
export async function runJobs(server: Server): Promise<void> {
  for (;;) {
    const isAnyRunning = await hasRunningJob(server);
    const dueCount = await runDueJobs(
      await createContext(server),
      JOB_HANDLERS,
    );
    if (dueCount === 0 && !isAnyRunning && !(await hasRunningJob(server))) {
      return;
    }
    await delay(dueCount === 0 ? JOB_POLL_INTERVAL_MS : 0);
  }
}

/** Runs one scheduled task, or all of them, since the emulator runs none. */
export async function runScheduledTasks(
  server: Server,
  taskName?: string,
): Promise<void> {
  const tasks = SCHEDULED_TASKS.filter(
    task => taskName === undefined || task.name === taskName,
  );
  if (tasks.length === 0) {
    throw new Error(`taskName ${taskName} is not registered`);
  }
  for (const task of tasks) {
    await task.run(await createContext(server));
  }
}

/** Moves the development clock, which keeps running from `instant`. */
export async function setTime(server: Server, instant: string): Promise<void> {
  await server.firestore
    .doc(CLOCK_PATH)
    .set({ offsetMs: Date.parse(instant) - Date.now() });
}

/** `providerName` may be `all`. */
export async function setOutage(
  server: Server,
  providerName: string,
  isDown: boolean,
): Promise<void> {
  await server.firestore
    .doc(OUTAGES_PATH)
    .set({ [providerName]: isDown }, { merge: true });
}

/** Oldest first. */
export async function listMessages(
  server: Server,
  filter: Partial<Pick<DevMessage, 'provider' | 'recipient'>> = {},
): Promise<DevMessage[]> {
  const filters = Object.entries(filter).map(
    ([field, value]) => [field, '==', value] as const,
  );
  const snapshot = await buildQuery(server, {
    collection: 'devMessages',
    filters,
    orderBy: [['at', 'asc']],
  }).get();
  return snapshot.docs.map(document => document.data() as DevMessage);
}

export async function readDocument(server: Server, path: string) {
  return (await server.firestore.doc(path).get()).data() ?? null;
}

export async function listDocuments(server: Server, spec: QuerySpec) {
  return (await buildQuery(server, spec).get()).docs.map(document =>
    document.data(),
  );
}

export async function mergeDocument(
  server: Server,
  path: string,
  data: object,
): Promise<void> {
  await server.firestore.doc(path).set(data, { merge: true });
}
