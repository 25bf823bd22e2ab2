import { DEFAULT_TIME_ZONE, FUNCTIONS_REGION } from '@arzi/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { createContext, type Server } from './core/context';
import { convertToHttpsError } from './core/httpsError';
import { createWebApp, getIpAddress } from './core/webApp';
import { CALLABLES, JOB_HANDLERS, ROUTES, SCHEDULED_TASKS } from './features';
import { runJob } from './jobs/runJob';

/** Returns every deployable function by name. */
export function createFunctions(
  getServer: () => Server,
  secrets: GlobalOptions['secrets'] = [],
) {
  const options = {
    region: FUNCTIONS_REGION,
    memory: '1GiB',
    secrets,
  } as const;
  const backgroundOptions = { ...options, timeoutSeconds: 540 };

  const callables = CALLABLES.map(callable => [
    callable.contract.name,
    onCall(options, async ({ auth, data, rawRequest }) => {
      try {
        const caller = auth ? { uid: auth.uid, claims: auth.token } : null;
        const context = await createContext(getServer());
        return await callable.invoke(
          { ...context, caller, ipAddress: getIpAddress(rawRequest) },
          data,
        );
      } catch (error) {
        throw convertToHttpsError(error);
      }
    }),
  ]);

  const scheduledTasks = SCHEDULED_TASKS.map(({ name, schedule, run }) => [
    name,
    onSchedule(
      { ...backgroundOptions, schedule, timeZone: DEFAULT_TIME_ZONE },
      async () => run(await createContext(getServer())),
    ),
  ]);

  const functions: Record<string, unknown> = {
    ...Object.fromEntries([...callables, ...scheduledTasks]),
    // Routes authenticate by bearer token and set no cookie, so any origin may call them.
    web: onRequest({ ...options, cors: true }, createWebApp(ROUTES, getServer)),
    runNewJob: onDocumentCreated(
      { ...backgroundOptions, document: 'jobs/{jobId}' },
      event => runJob(getServer(), JOB_HANDLERS, event.params.jobId),
    ),
  };
  return functions;
}
