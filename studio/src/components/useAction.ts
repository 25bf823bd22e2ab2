import { useState } from 'react';

/** Tracks one asynchronous action. `run` never rejects; a failure is in `error`. */
export function useAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...parameters: Arguments) {
    setIsPending(true);
    setError(null);
    try {
      await action(...parameters);
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      setIsPending(false);
    }
  }
  return { run, isPending, error };
}
