import { FirebaseAuthError } from 'firebase-admin/auth';

export function hasAuthCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.hasCode(code);
}
