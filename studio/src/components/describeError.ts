import { getErrorCode, type ErrorCode } from '@arzi/domain';
import APP_MESSAGES from '../../../src/i18n/errors/en.json';

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

export function describeError(
  error: unknown,
  overrides: ErrorMessages = {},
): string {
  const messages: ErrorMessages = { ...APP_MESSAGES, ...overrides };
  return messages[getErrorCode(error)] ?? APP_MESSAGES.internal;
}
