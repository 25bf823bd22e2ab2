import { GrpcStatus } from 'firebase-admin/firestore';

/** Whether `error` is a Firestore error with one of `statuses`. */
export function hasGrpcStatus(
  error: unknown,
  ...statuses: GrpcStatus[]
): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    statuses.some(status => status === error.code)
  );
}

/** Whether a commit lost a race: a precondition failed, or a document appeared or vanished. */
export function isWriteConflict(error: unknown): boolean {
  return hasGrpcStatus(
    error,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.ABORTED,
    GrpcStatus.NOT_FOUND,
  );
}
