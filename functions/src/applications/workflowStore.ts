import {
  ArziError,
  FORMAT_VERSION,
  applicationSchema,
  officialDataSchema,
  resolveServiceVersion,
  type Action,
  type Application,
  type Note,
  type ServiceVersion,
  type WorkflowState,
} from '@arzi/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { deriveId } from '../core/keyedHash';
import { parseSnapshot } from '../core/records';
import { enqueueJob, type Writer } from '../jobs/jobType';
import { planFollowUpJobs } from './followUpJobs';
import { readServiceVersion } from './serviceVersions';

/** Reads go through `transaction` when it is set. */
type WorkflowContext = Context & { transaction?: Transaction };

/** The id of the first action that a request writes. Its existence marks a replay. */
export function deriveRequestId(
  context: Context,
  uid: string,
  idempotencyKey: string,
): string {
  return deriveId(context, 'request', uid, idempotencyKey);
}

export function getActionPath(applicationId: string, actionId: string): string {
  return `applications/${applicationId}/actions/${actionId}`;
}

export function readSnapshots(
  { firestore, transaction }: WorkflowContext,
  paths: string[],
): Promise<DocumentSnapshot[]> {
  return (transaction ?? firestore).getAll(
    ...paths.map(path => firestore.doc(path)),
  );
}

export async function isRequestApplied(
  context: WorkflowContext,
  applicationId: string,
  requestId: string,
): Promise<boolean> {
  const [action] = await readSnapshots(context, [
    getActionPath(applicationId, requestId),
  ]);
  return action?.exists ?? false;
}

/** Returns the state of each application, in order, with null for one that does not exist. */
export async function readWorkflowStates(
  context: WorkflowContext,
  applicationIds: string[],
): Promise<(WorkflowState | null)[]> {
  const snapshots = await readSnapshots(
    context,
    ['applications', 'officialData'].flatMap(collection =>
      applicationIds.map(id => `${collection}/${id}`),
    ),
  );
  const officialData = snapshots
    .slice(applicationIds.length)
    .map(snapshot => parseSnapshot(snapshot, officialDataSchema)?.values);
  const versionReads = new Map<string, Promise<ServiceVersion>>();

  return Promise.all(
    snapshots.slice(0, applicationIds.length).map(async (snapshot, index) => {
      const application = parseSnapshot(snapshot, applicationSchema);
      if (application === null) {
        return null;
      }
      const { serviceId, version } = application;
      const versionRead =
        versionReads.get(`${serviceId} ${version}`) ??
        readServiceVersion(context, serviceId, version);
      versionReads.set(`${serviceId} ${version}`, versionRead);
      const serviceVersion = resolveServiceVersion(
        await versionRead,
        application,
      );
      return {
        application,
        serviceVersion,
        officialData: officialData[index] ?? {},
        now: context.now,
        actions: [],
      };
    }),
  );
}

export async function readWorkflowState(
  context: WorkflowContext,
  applicationId: string,
): Promise<WorkflowState> {
  const [state] = await readWorkflowStates(context, [applicationId]);
  if (!state) {
    throw new ArziError(
      'not-found',
      `applicationId ${applicationId} does not exist`,
    );
  }
  return state;
}

interface WorkflowChange {
  /** Null for a new application. */
  before: WorkflowState | null;
  after: WorkflowState;
  requestId?: string;
}

/** Adds the application, its new actions and their follow-up jobs to one commit. */
export function writeWorkflowChange(
  context: Context,
  writer: Writer,
  { before, after, requestId }: WorkflowChange,
): void {
  const { firestore } = context;
  const { application, officialData } = after;
  const applicationReference = firestore.doc(`applications/${application.id}`);
  if (before === null) {
    writer.create(applicationReference, application);
  } else {
    writer.set(applicationReference, application);
  }
  if (before !== null && officialData !== before.officialData) {
    writer.set(firestore.doc(`officialData/${application.id}`), {
      formatVersion: FORMAT_VERSION,
      values: officialData,
    });
  }

  after.actions.forEach(({ note, ...recordedAction }, index) => {
    const id = (index === 0 && requestId) || `s${recordedAction.sequence}`;
    const action: Action = {
      ...recordedAction,
      id,
      status: application.status,
    };
    writer.create(firestore.doc(getActionPath(application.id, id)), action);
    if (note !== null) {
      const { formatVersion, applicationId, sequence, stepId, at } = action;
      const storedNote: Note = {
        formatVersion,
        id,
        applicationId,
        serviceId: action.serviceId,
        sequence,
        stepId,
        at,
        ...note,
      };
      writer.create(
        applicationReference.collection('notes').doc(id),
        storedNote,
      );
    }
  });

  if (after.actions.length > 0) {
    planFollowUpJobs({ ...after, before: before?.application ?? null }).forEach(
      job => enqueueJob(context, writer, job),
    );
  }
}

type Transition = (
  state: WorkflowState,
  context: Context & { transaction: Transaction },
) => WorkflowState | Promise<WorkflowState>;

/**
 * Applies `transition` in a transaction and returns the application. Returning the same state writes
 * nothing. `transition` may read, then write, other documents. A `requestId` is applied once:
 * a replay skips `transition` and its access check, so check access again before returning the result.
 */
export function changeApplication(
  context: Context,
  applicationId: string,
  transition: Transition,
  requestId?: string,
): Promise<Application> {
  return context.firestore.runTransaction(async transaction => {
    const transactionContext = { ...context, transaction };
    const [before, isReplay] = await Promise.all([
      readWorkflowState(transactionContext, applicationId),
      requestId !== undefined &&
        isRequestApplied(transactionContext, applicationId, requestId),
    ]);
    if (isReplay) {
      return before.application;
    }
    const after = await transition(before, transactionContext);
    if (after !== before) {
      writeWorkflowChange(context, transaction, { before, after, requestId });
    }
    return after.application;
  });
}
