import {
  ArziError,
  MAX_CRASH_FRAME_COUNT,
  MAX_CRASH_FRAME_LENGTH,
  reportCrashContract,
} from '@arzi/domain';
import type { Functions } from 'firebase/functions';
import type { CrashReporter } from '../app/dependencies';
import type { AppInfo } from '../device/types';
import { createCallableService } from './callableService';

const MAX_REPORTS_PER_RUN = 10;

function listFrames(stack = ''): string[] {
  return stack
    .split('\n')
    .map(line => line.trim().slice(0, MAX_CRASH_FRAME_LENGTH))
    .filter(line => line.startsWith('at '))
    .slice(0, MAX_CRASH_FRAME_COUNT);
}

/** Keeps the type and the frames, and drops the message, which may hold personal data. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { errorName: typeof error, stackFrames: [] };
  }
  return {
    errorName: error instanceof ArziError ? error.code : error.name,
    stackFrames: listFrames(error.stack?.replace(error.message, '')),
  };
}

export function createCrashReporter(
  functions: Functions,
  appName: string,
  { version, buildNumber }: AppInfo,
): CrashReporter {
  const { call } = createCallableService(functions);
  let reportCount = 0;
  return {
    record(error, { source, componentStack }) {
      if (++reportCount > MAX_REPORTS_PER_RUN) {
        return;
      }
      call(reportCrashContract, {
        appName,
        appVersion: `${version} (${buildNumber})`,
        source,
        ...describeError(error),
        componentFrames: listFrames(componentStack),
      }).catch(() => {
        // A report that cannot be sent has nowhere else to go.
      });
    },
  };
}
