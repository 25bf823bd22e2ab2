import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { IS_PERSISTENT } from '../emulators/ports';

/**
 * Builds Studio in a child process, because Vite changes NODE_ENV. A failed build prints its
 * error and fails only what opens Studio. Under `npm run dev` the child rebuilds on change.
 */
export async function startStudioBuild(
  packageDirectory: string,
): Promise<void> {
  const child = fork(
    path.join(__dirname, 'buildDevelopmentStudio.ts'),
    [packageDirectory],
    { execArgv: ['--import', 'tsx'] },
  );
  process.once('exit', () => child.kill());
  if (!IS_PERSISTENT) {
    await once(child, 'exit');
  }
}
