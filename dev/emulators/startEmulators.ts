import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { prepareFunctionsPackage } from '../../functions/bundleFunctions';
import { startStudioBuild } from '../studio/startStudioBuild';
import { IS_PERSISTENT, PORTS } from './ports';
import { LOOPBACK_HOST } from './settings';
import { startFirebaseCli, type Emulators } from './startFirebaseCli';

const INSTANCE_NAME = IS_PERSISTENT ? 'development' : 'scratch';
const FUNCTIONS_DIRECTORY = `build/${INSTANCE_NAME}-functions`;
const DATA_DIRECTORY = '.dev/emulator-data';

function listDataArguments(): string[] {
  if (!IS_PERSISTENT) {
    return [];
  }
  const importArguments = existsSync(DATA_DIRECTORY)
    ? ['--import', DATA_DIRECTORY]
    : [];
  return [...importArguments, '--export-on-exit', DATA_DIRECTORY];
}

/** Bundles the development functions, rebuilding them on change, and starts the emulators. */
export async function startEmulators(): Promise<Emulators> {
  const bundler = await createBuildContext(
    await prepareFunctionsPackage(
      'dev/functions/index.ts',
      FUNCTIONS_DIRECTORY,
    ),
  );
  await bundler.rebuild();
  await mkdir(path.dirname(DATA_DIRECTORY), { recursive: true });
  const studioBuild = startStudioBuild(FUNCTIONS_DIRECTORY);
  const cli = await startFirebaseCli({
    // The Firebase CLI refuses paths outside its configuration's directory.
    configPath: `firebase.${INSTANCE_NAME}.json`,
    functionsDirectory: FUNCTIONS_DIRECTORY,
    logPath: `build/${INSTANCE_NAME}-emulators.log`,
    extraArguments: listDataArguments(),
  });
  await Promise.all([studioBuild, bundler.watch()]);
  return {
    async stop() {
      await Promise.all([cli.stop(), bundler.dispose()]);
    },
  };
}

/** Runs `task` against the emulators of `npm run emulators`, or starts and stops its own. */
export async function runWithEmulators<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  const isRunning = await fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}`).then(
    response => response.ok,
    () => false,
  );
  const emulators = isRunning ? null : await startEmulators();
  const exit = () => process.exit(1);
  process.on('SIGINT', exit).on('SIGTERM', exit);
  try {
    return await task();
  } finally {
    await emulators?.stop();
    process.off('SIGINT', exit).off('SIGTERM', exit);
  }
}
