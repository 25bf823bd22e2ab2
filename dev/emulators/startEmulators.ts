import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { prepareFunctionsPackage } from '../../functions/bundleFunctions';
import { STUDIO_DIRECTORY } from '../../functions/src/studio/siteFiles';
import { startStudioBuild } from '../studio/startStudioBuild';
import { IS_PERSISTENT, PORTS } from './ports';
import { LOOPBACK_HOST } from './settings';
import { startFirebaseCli, type Emulators } from './startFirebaseCli';

const INSTANCE_NAME = IS_PERSISTENT ? 'development' : 'scratch';
const FUNCTIONS_DIRECTORY = `build/${INSTANCE_NAME}-functions`;
const DATA_DIRECTORY = '.dev/emulator-data';

<<<<<<< Updated upstream
=======
export interface Emulators {
  stop(): Promise<void>;
}

function createConfig() {
  const listenOn = (port: number) => ({ host: LOOPBACK_HOST, port });
  return {
    firestore: { rules: 'firestore.rules', indexes: 'firestore.indexes.json' },
    // Studio's files are read on each request, so a new build needs no reload of the functions.
    functions: { source: FUNCTIONS_DIRECTORY, ignore: [STUDIO_DIRECTORY] },
    emulators: {
      auth: listenOn(PORTS.auth),
      firestore: {
        ...listenOn(PORTS.firestore),
        websocketPort: PORTS.firestoreWebSocket,
      },
      functions: listenOn(PORTS.functions),
      hub: listenOn(PORTS.hub),
      logging: listenOn(PORTS.logging),
      eventarc: listenOn(PORTS.eventarc),
      tasks: listenOn(PORTS.tasks),
      ui: { enabled: false },
      // Each server test file has a project of its own.
      singleProjectMode: false,
    },
  };
}

>>>>>>> Stashed changes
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
  const cli = await startFirebaseCli({
    // The Firebase CLI refuses paths outside its configuration's directory.
    configPath: `firebase.${INSTANCE_NAME}.json`,
    functionsDirectory: FUNCTIONS_DIRECTORY,
    logPath: `build/${INSTANCE_NAME}-emulators.log`,
    extraArguments: listDataArguments(),
  });
  await bundler.watch();
<<<<<<< Updated upstream
  return {
    async stop() {
      await Promise.all([cli.stop(), bundler.dispose()]);
    },
  };
=======
  const studioBuild = startStudioBuild(FUNCTIONS_DIRECTORY);
  await writeFile(CONFIG_PATH, JSON.stringify(createConfig(), null, 2));
  // The CLI finds its hub through a file in the temporary directory, named by project id alone.
  const temporaryDirectory = path.join(tmpdir(), `arzi-${PORTS.hub}`);
  await Promise.all(
    [temporaryDirectory, '.dev'].map(directory =>
      mkdir(directory, { recursive: true }),
    ),
  );

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      CONFIG_PATH,
      ...listDataArguments(),
    ],
    {
      // Its own process group, so that Ctrl-C reaches it once, through stop(), and the export finishes.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        // Each concurrent invocation is a process of about 120 MB.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const log = createWriteStream(LOG_PATH);
  cli.stdout.on('data', chunk => log.write(chunk));
  cli.stderr.on('data', chunk => log.write(chunk));
  const exit = once(cli, 'exit');
  const interrupt = () => cli.killed || cli.kill('SIGINT');
  process.once('exit', interrupt);

  async function stop() {
    interrupt();
    await Promise.allSettled([exit, bundler.dispose()]);
  }

  try {
    await new Promise<void>((resolve, reject) => {
      const fail = (cause: unknown) =>
        reject(
          new Error(
            `The Firebase emulators did not start. Check that firebase and java are on PATH, and see ${LOG_PATH}`,
            { cause },
          ),
        );
      exit.then(fail, fail);
      createInterface(cli.stdout).on('line', line => {
        if (line.includes('Failed to load function definition')) {
          fail(line);
        } else if (line.includes('All emulators ready')) {
          resolve();
        }
      });
    });
  } catch (error) {
    await stop();
    throw error;
  }
  await studioBuild;
  return { stop };
>>>>>>> Stashed changes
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
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(1));
  }
  try {
    return await task();
  } finally {
    await emulators?.stop();
  }
}
