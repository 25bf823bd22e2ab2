/** Stable codes. The app translates each into the user's words. */
export const ERROR_CODES = [
  'internal',
  'offline',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'invalid-request',
  'limit-exceeded',
  'rate-limited',
  'provider-unavailable',
  'otp-incorrect',
  'otp-expired',
  'otp-attempts-exhausted',
  'credentials-incorrect',
  'email-in-use',
  'mobile-in-use',
  'contact-unverified',
  'profile-incomplete',
  'definition-invalid',
  'service-inactive',
  'version-retired',
  'mode-not-allowed',
  'not-eligible',
  'form-invalid',
  'form-mismatch',
  'fee-changed',
  'file-missing',
  'file-too-large',
  'file-type-unsupported',
  'quota-exceeded',
  'identity-required',
  'identity-blocked',
  'identity-number-invalid',
  'signature-required',
  'revision-conflict',
  'action-not-allowed',
  'comment-required',
  'conflict-of-interest',
  'appeal-not-allowed',
  'payment-in-progress',
  'insufficient-balance',
  'claim-refused',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** A refusal with a stable `code`, a technical `message` and JSON `details`. */
export class ArziError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'ArziError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ArziError ? error.code : 'internal';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
