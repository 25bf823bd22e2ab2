import { ArziError, type ErrorCode } from '@arzi/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  internal: 'internal',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'already-exists': 'already-exists',
  'invalid-request': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'provider-unavailable': 'unavailable',
  'revision-conflict': 'aborted',
};

/** Passes a refusal on to the caller. Any other error is logged and hidden. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof ArziError) {
    return new HttpsError(
      STATUS_BY_CODE[error.code] ?? 'failed-precondition',
      error.message,
      { ...error.details, code: error.code },
    );
  }
  logger.error('Unhandled error', error);
  return new HttpsError('internal', 'The request failed on the server', {
    code: 'internal',
  });
}
