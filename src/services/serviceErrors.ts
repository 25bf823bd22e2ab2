import {
  ArziError,
  ERROR_CODES,
  getErrorMessage,
  type ErrorCode,
} from '@arzi/domain';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';

const refusalSchema = z.looseObject({ code: z.enum(ERROR_CODES) });

// The Functions SDK reports a failed fetch as `internal` with HTTP status 0.
const FAILED_FETCH_SUFFIX = '[0]';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'credentials-incorrect',
  'auth/invalid-email': 'invalid-request',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'permission-denied',
  'auth/user-not-found': 'credentials-incorrect',
  'auth/user-token-expired': 'unauthenticated',
  'auth/wrong-password': 'credentials-incorrect',
  'functions/deadline-exceeded': 'offline',
  'functions/resource-exhausted': 'rate-limited',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'permission-denied',
  'resource-exhausted': 'rate-limited',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
};

export function toArziError(error: unknown): ArziError {
  if (error instanceof ArziError) {
    return error;
  }
  const message = getErrorMessage(error);
  if (error instanceof FunctionsError) {
    const refusal = refusalSchema.safeParse(error.details).data;
    if (refusal) {
      const { code, ...details } = refusal;
      return new ArziError(code, message, details);
    }
    if (message.endsWith(FAILED_FETCH_SUFFIX)) {
      return new ArziError('offline', message);
    }
  }
  const code =
    error instanceof FirebaseError
      ? ERROR_CODES_BY_FIREBASE_CODE[error.code]
      : undefined;
  return new ArziError(code ?? 'internal', message);
}

/** Runs `operation`, and rejects only with an `ArziError`. */
export async function mapErrors<T>(operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw toArziError(error);
  }
}
