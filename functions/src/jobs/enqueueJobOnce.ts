import { GrpcStatus } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { hasGrpcStatus } from '../core/firestoreErrors';
import { enqueueJob, type JobRequest } from './jobType';

/** Commits a job on its own, unless one with its id exists. For scheduled tasks and other jobs. */
export async function enqueueJobOnce(
  context: Context,
  request: JobRequest,
  delayMs = 0,
): Promise<void> {
  const batch = context.firestore.batch();
  enqueueJob(context, batch, request, delayMs);
  try {
    await batch.commit();
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
  }
}
