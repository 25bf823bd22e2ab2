import { getErrorCode } from '@arzi/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that puts any thrown value into the user's words. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');
  return useCallback((error: unknown): string => t(getErrorCode(error)), [t]);
}
