import {
  FORMAT_VERSION,
  formValuesSchema,
  formatVersionSchema,
} from '@arzi/domain';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import type { AccountScope } from '../stores/accountScope';
import { useAccountScope } from './useAppCore';

const savedInputSchema = z.object({
  formatVersion: formatVersionSchema,
  comment: z.string(),
  values: formValuesSchema,
});
type Input = z.infer<typeof savedInputSchema>;

const EMPTY_INPUT: Input = {
  formatVersion: FORMAT_VERSION,
  comment: '',
  values: {},
};

export type SavedInput = ReturnType<typeof useSavedInput>;

export function removeSavedInput(scope: AccountScope, inputKey: string) {
  return scope.storage.remove(`input/${inputKey}`);
}

/** Unsent text and field values, kept on the phone so that leaving the screen or the app loses nothing. */
export function useSavedInput(inputKey: string) {
  const scope = useAccountScope();
  const storageKey = `input/${inputKey}`;
  const [input, setInput] = useState<Input>();
  // A form keeps the `onChange` of its first render, so updates merge into a ref.
  const latestInput = useRef(EMPTY_INPUT);

  function reportError(error: unknown) {
    scope.dependencies.crashReporter.record(error, { source: 'savedInput' });
  }

  useEffect(() => {
    scope.storage
      .read(storageKey, savedInputSchema)
      .catch(() => undefined)
      .then(storedInput => {
        latestInput.current = storedInput ?? EMPTY_INPUT;
        setInput(latestInput.current);
      });
  }, [scope, storageKey]);

  return {
    ...(input ?? EMPTY_INPUT),
    isLoaded: input !== undefined,
    update(changes: Partial<Pick<Input, 'comment' | 'values'>>) {
      latestInput.current = { ...latestInput.current, ...changes };
      setInput(latestInput.current);
      scope.storage.write(storageKey, latestInput.current).catch(reportError);
    },
    remove: () => removeSavedInput(scope, inputKey).catch(reportError),
  };
}
