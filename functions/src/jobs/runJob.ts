import {
  createDueJobsQuery,
  getErrorMessage,
  jobSchema,
  type Job,
} from '@arzi/domain';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { createContext, type Context, type Server } from '../core/context';
import { isWriteConflict } from '../core/firestoreErrors';
import { iterateDocuments, parseSnapshot, readRecord } from '../core/records';
import type { FinalWrites, JobContext, JobHandler } from './jobType';

const MINUTE_MS = 60_000;
const DEFAULT_MAX_ATTEMPTS = 30;
const MAX_BACKOFF_MS = 60 * MINUTE_MS;
/** Longer than a function's timeout, so only a job whose worker has died is claimed again. */
const LEASE_MS = 10 * MINUTE_MS;
/** A finished job is kept this long, which is how long its id prevents a duplicate. */
const RETENTION_MS = 30 * 24 * 60 * MINUTE_MS;
const SWEEP_CONCURRENCY = 16;

function addMilliseconds(context: Context, durationMs: number): Date {
  return new Date(context.now.getTime() + durationMs);
}

function getMaxAttempts(handler: JobHandler | undefined): number {
  return handler?.maxAttempts ?? DEFAULT_MAX_ATTEMPTS;
}

/** Returns the job if it was due and this worker now holds its lease. */
async function claimJob(context: Context, jobId: string): Promise<Job | null> {
  const snapshot = await context.firestore.doc(`jobs/${jobId}`).get();
  const job = parseSnapshot(snapshot, jobSchema);
  if (
    job?.status !== 'pending' ||
    job.nextAttemptAt > context.now.toISOString()
  ) {
    return null;
  }
  const claim = {
    attempts: job.attempts + 1,
    nextAttemptAt: addMilliseconds(context, LEASE_MS).toISOString(),
  };
  try {
    await snapshot.ref.update(claim, { lastUpdateTime: snapshot.updateTime });
    return { ...job, ...claim };
  } catch (error) {
    if (isWriteConflict(error)) {
      return null;
    }
    throw error;
  }
}

/** Applies `update` and `finalWrites` unless another attempt has already finished the job. */
function settleJob(
  context: JobContext,
  update: Partial<Job> & { expiresAt?: Date },
  finalWrites?: FinalWrites | void,
): Promise<void> {
  const path = `jobs/${context.jobId}`;
  return context.firestore.runTransaction(async transaction => {
    const job = await readRecord({ ...context, transaction }, path, jobSchema);
    if (job?.status === 'pending') {
      finalWrites?.(transaction);
      transaction.update(context.firestore.doc(path), update);
    }
  });
}

async function recordFailure(
  context: JobContext,
  job: Job,
  handler: JobHandler | undefined,
  error: unknown,
): Promise<void> {
  const lastError = getErrorMessage(error).slice(0, 500);
  logger.warn(`Job ${job.id} failed on attempt ${job.attempts}: ${lastError}`);
  if (job.attempts < getMaxAttempts(handler)) {
    const backoffMs = Math.min(
      MINUTE_MS * 2 ** (job.attempts - 1),
      MAX_BACKOFF_MS,
    );
    await settleJob(context, {
      lastError,
      nextAttemptAt: addMilliseconds(context, backoffMs).toISOString(),
    });
  } else {
    await handler?.onExhausted?.(context, job.payload);
    await settleJob(context, { lastError, status: 'failed' });
  }
}

/** Runs one attempt of the job if it is due. */
export async function runJob(
  server: Server,
  handlers: JobHandler[],
  jobId: string,
): Promise<void> {
  const context = await createContext(server);
  const job = await claimJob(context, jobId);
  if (job === null) {
    return;
  }
  const jobContext = { ...context, jobId, attempt: job.attempts };
  const handler = handlers.find(candidate => candidate.type === job.type);
  try {
    if (handler === undefined) {
      throw new Error(`Job type ${job.type} has no handler`);
    }
    // A job that crashes its worker records no failure, and would otherwise run for ever.
    if (job.attempts > getMaxAttempts(handler)) {
      throw new Error(`Attempt ${job.attempts - 1} outlived its lease`);
    }
    const finalWrites = await handler.run(jobContext, job.payload);
    await settleJob(
      jobContext,
      {
        status: 'done',
        lastError: null,
        expiresAt: addMilliseconds(context, RETENTION_MS),
      },
      finalWrites,
    );
  } catch (error) {
    await recordFailure(jobContext, job, handler, error);
  }
}

/** Runs every job whose `nextAttemptAt` has passed, oldest first, and returns how many there were. */
export async function runDueJobs(
  context: Context,
  handlers: JobHandler[],
): Promise<number> {
  const results = await pMap(
    iterateDocuments(context, createDueJobsQuery(context.now)),
    snapshot => runJob(context, handlers, snapshot.id),
    { concurrency: SWEEP_CONCURRENCY, stopOnError: false },
  );
  return results.length;
}
