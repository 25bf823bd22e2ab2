import { randomUUID } from 'node:crypto';
import {
  listAllowedActions,
  type Application,
  type ServiceVersion,
} from '@arzi/domain';
import pMap from 'p-map';
import { withdrawApplication } from '../../functions/src/applications/applicantActions';
import { readServiceVersion } from '../../functions/src/applications/serviceVersions';
import type { Server } from '../../functions/src/core/context';
import {
  actOnApplication,
  createApplication,
  type ActionOptions,
} from '../commands/applicationCommands';
import { createCallerContext } from '../commands/createCallerContext';
import { createLogin } from '../commands/seedCommands';
import { getLogin } from './logins';

const DAY_MS = 24 * 60 * 60_000;
const HISTORY_DAYS = 60;
const RESIDENT_COUNT = 10;
/** A service appears as often as it is in demand. Eleven entries, so that every service meets both offices. */
const SERVICE_SLUGS = [
  'income',
  'birth',
  'domicile',
  'income',
  'shop',
  'senior',
  'water',
  'death',
  'caste',
  'fire',
  'park',
];

/** The same number from 0 to 1 for the same arguments, so that every seed is alike. */
function getFraction(index: number, salt: number): number {
  return Math.abs(Math.sin(index * 12.9898 + salt * 78.233) * 43758.5453) % 1;
}

function chooseAction(
  serviceVersion: ServiceVersion,
  application: Application,
  fraction: number,
): ActionOptions {
  const allowedActions = listAllowedActions(serviceVersion, application);
  if (fraction < 0.12 && allowedActions.includes('return')) {
    const flaggedKeys = serviceVersion.fields
      .filter(field => field.type === 'file' && field.key in application.data)
      .slice(0, 1)
      .map(field => field.key);
    return {
      action: 'return',
      comment:
        'The attached document is too blurred to read. Please attach a clearer copy.',
      flaggedKeys,
    };
  }
  if (fraction > 0.88 && allowedActions.includes('reject')) {
    return {
      action: 'reject',
      comment: 'The documents do not support the details in the application.',
    };
  }
  return {};
}

async function withdraw(
  server: Server,
  { id, submittedByUid, revision }: Application,
  at: Date,
): Promise<void> {
  const context = {
    ...(await createCallerContext(server, submittedByUid)),
    now: at,
  };
  await withdrawApplication.invoke(context, {
    idempotencyKey: randomUUID(),
    applicationId: id,
    expectedRevision: revision,
  });
}

/** Submits one application in the past, and takes steps at intervals until it is decided, stalls or reaches the present. */
async function seedApplication(
  server: Server,
  index: number,
  submittedMs: number,
  nowMs: number,
): Promise<void> {
  const slug = SERVICE_SLUGS[index % SERVICE_SLUGS.length];
  const isWalkIn = slug === 'caste' || (slug === 'income' && index % 9 === 0);
  const applicantUid =
    index % 23 === 0 ? 'citizen' : `resident${index % RESIDENT_COUNT}`;
  let application = await createApplication(server, {
    serviceId: `mh-${slug}`,
    index,
    isWalkIn,
    uid: isWalkIn ? undefined : applicantUid,
    language: index % 3 === 0 ? 'mr' : 'en',
    at: new Date(submittedMs).toISOString(),
  });
  const serviceVersion = await readServiceVersion(
    server,
    application.serviceId,
    application.version,
  );
  let timeMs = submittedMs;
  for (let stepCount = 1; application.decision === null; stepCount++) {
    const isUnpaid = application.status === 'awaiting_payment';
    const isWithWebService =
      application.assigneeRole === null &&
      application.query === null &&
      !isUnpaid;
    timeMs +=
      isUnpaid || isWithWebService
        ? 120_000
        : Math.round(
            getFraction(index, stepCount) *
              (serviceVersion.slaDays / 2) *
              DAY_MS,
          );
    const stallFraction = getFraction(index, stepCount + 100);
    if (timeMs > nowMs || stallFraction < 0.07) {
      return;
    }
    if (stallFraction > 0.99) {
      return withdraw(server, application, new Date(timeMs));
    }
    const options = chooseAction(
      serviceVersion,
      application,
      getFraction(index, stepCount + 200),
    );
    application = await actOnApplication(server, application.id, {
      ...options,
      at: new Date(timeMs).toISOString(),
    });
  }
}

/** Fills Maharashtra's queues and reports with `applicationCount` applications from the last 60 days. */
export async function seedApplications(
  server: Server,
  applicationCount: number,
): Promise<void> {
  await pMap(Array.from({ length: RESIDENT_COUNT }).keys(), index =>
    createLogin(server, {
      ...getLogin('citizen2'),
      uid: `resident${index}`,
      email: `resident${index}@example.test`,
      mobile: `+91${9000001000 + index}`,
    }),
  );
  const nowMs = (await server.providers.clock.readTime()).getTime();
  const submissionTimes = Array.from(
    { length: applicationCount },
    (_, index) =>
      nowMs -
      Math.round(getFraction(index + 1, 0) ** 1.3 * HISTORY_DAYS * DAY_MS),
  ).sort((first, second) => first - second);
  await pMap(
    submissionTimes,
    (submittedMs, index) => seedApplication(server, index, submittedMs, nowMs),
    { concurrency: 6 },
  );
}
