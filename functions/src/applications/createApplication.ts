import {
  FORMAT_VERSION,
  applicationSchema,
  formatApplicationNumber,
  getCalendarDate,
  startApplication,
  type Application,
  type ServiceVersion,
  type Submission,
} from '@arzi/domain';
import pRetry from 'p-retry';
import type { Context } from '../core/context';
import { isWriteConflict } from '../core/firestoreErrors';
import { parseSnapshot } from '../core/records';
import { linkFiles } from '../files/attachments';
import { writeWorkflowChange } from './workflowStore';

const RETRY_OPTIONS = {
  retries: 40,
  minTimeout: 10,
  factor: 1.5,
  maxTimeout: 800,
  randomize: true,
};

/** The last commit queued on each counter in this process. */
const lastCommits = new Map<string, Promise<unknown>>();

/** Serialises one process's submits, so that only separate instances race for a counter. */
function queueCommit<Result>(
  counterPath: string,
  commit: () => Promise<Result>,
): Promise<Result> {
  const result = (lastCommits.get(counterPath) ?? Promise.resolve()).then(
    commit,
    commit,
  );
  lastCommits.set(counterPath, result);
  return result;
}

interface NumberPrefix {
  tenantCode: string;
  slug: string;
}

/**
 * Numbers and stores a new application, or returns the one that already has its id. The counter is
 * written in the same batch under a precondition, so numbers have no gap and never repeat.
 * A transaction would make concurrent submits wait on each other's locks until they fail.
 */
export function createApplication(
  context: Context,
  submission: Submission,
  serviceVersion: ServiceVersion,
  { tenantCode, slug }: NumberPrefix,
): Promise<Application> {
  const { firestore, now } = context;
  const year = getCalendarDate(now, submission.timeZone).slice(0, 4);
  const counterReference = firestore.doc(
    `counters/${submission.tenantId}_${slug}_${year}`,
  );

  async function commit(): Promise<Application> {
    const [counter, existing] = await Promise.all([
      counterReference.get(),
      firestore.doc(`applications/${submission.id}`).get(),
    ]);
    const existingApplication = parseSnapshot(existing, applicationSchema);
    if (existingApplication !== null) {
      return existingApplication;
    }
    const sequence = Number(counter.get('sequence') ?? 0) + 1;
    const state = startApplication(
      submission,
      formatApplicationNumber(tenantCode, slug, year, sequence),
      serviceVersion,
      now,
    );
    const batch = firestore.batch();
    if (counter.exists) {
      batch.update(
        counterReference,
        { sequence },
        { lastUpdateTime: counter.updateTime },
      );
    } else {
      batch.create(counterReference, {
        formatVersion: FORMAT_VERSION,
        sequence,
      });
    }
    writeWorkflowChange(context, batch, { before: null, after: state });
    linkFiles(context, batch, state.application.annexures, state.application);
    await batch.commit();
    return state.application;
  }

  return pRetry(() => queueCommit(counterReference.path, commit), {
    ...RETRY_OPTIONS,
    shouldRetry: ({ error }) => isWriteConflict(error),
  });
}
