import type { ArziError, Contract, RequestOf } from '@arzi/domain';
import { useRef, useState } from 'react';
import { toArziError } from '../services/serviceErrors';
import { useAppCore, useServices } from './useAppCore';
import { useErrorMessage } from './useErrorMessage';

/**
 * Tracks an operation that the user starts. `run` never rejects: it resolves to
 * undefined when the operation fails, or when it is already running.
 */
export function useAction<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
) {
  const { crashReporter } = useAppCore().dependencies;
  const getErrorMessage = useErrorMessage();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ArziError | null>(null);

  async function run(...args: Args): Promise<Result | undefined> {
    if (isRunning.current) {
      return undefined;
    }
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      return await operation(...args);
    } catch (cause) {
      const arziError = toArziError(cause);
      if (arziError.code === 'internal') {
        crashReporter.record(cause, { source: 'action' });
      }
      setError(arziError);
      return undefined;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    run,
    isBusy,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    clearError: () => setError(null),
  };
}

/** A `useAction` that calls `contract` at once, without the outbox. */
export function useCall<C extends Contract>(contract: C) {
  const { callables } = useServices();
  return useAction((request: RequestOf<C>) =>
    callables.call(contract, request),
  );
}
