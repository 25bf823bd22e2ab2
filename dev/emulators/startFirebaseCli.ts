import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { STUDIO_DIRECTORY } from '../../functions/src/studio/siteFiles';
import { PORTS } from './ports';
import { LOOPBACK_HOST, PROJECT_ID } from './settings';

export interface Emulators {
  stop(): Promise<void>;
}

interface CliOptions {
  /** Where the configuration is written. firestore.rules and the indexes must be beside it. */
  configPath: string;
  /** Relative to `configPath`. */
  functionsDirectory: string;
  logPath: string;
  extraArguments?: string[];
}

function createConfig(functionsDirectory: string) {
  const listenOn = (port: number) => ({ host: LOOPBACK_HOST, port });
  return {
    firestore: { rules: 'firestore.rules', indexes: 'firestore.indexes.json' },
    // Studio's files are read on each request, so a new build needs no reload of the functions.
    functions: { source: functionsDirectory, ignore: [STUDIO_DIRECTORY] },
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

/** Starts the Auth, Firestore and Functions emulators, and resolves once they are ready. */
export async function startFirebaseCli({
  configPath,
  functionsDirectory,
  logPath,
  extraArguments = [],
}: CliOptions): Promise<Emulators> {
  await writeFile(
    configPath,
    JSON.stringify(createConfig(functionsDirectory), null, 2),
  );
  // The CLI finds its hub through a file in the temporary directory, named by project id alone.
  const temporaryDirectory = path.join(tmpdir(), `arzi-${PORTS.hub}`);
  await mkdir(temporaryDirectory, { recursive: true });

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
      ...extraArguments,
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
  const log = createWriteStream(logPath);
  cli.stdout.on('data', chunk => log.write(chunk));
  cli.stderr.on('data', chunk => log.write(chunk));
  const exit = once(cli, 'exit');
  const interrupt = () => cli.killed || cli.kill('SIGINT');
  process.once('exit', interrupt);

  async function stop() {
    process.off('exit', interrupt);
    interrupt();
    await Promise.allSettled([exit]);
  }

  try {
    await new Promise<void>((resolve, reject) => {
      const fail = (cause: unknown) =>
        reject(
          new Error(
            `The Firebase emulators did not start. Check that firebase and java are on PATH, and see ${logPath}`,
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
  return { stop };
}
