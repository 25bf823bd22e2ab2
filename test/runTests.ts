import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { runWithEmulators } from '../dev/emulators/startEmulators';

const jestArguments = process.argv.slice(2);
// Many tests make providers fail on purpose, and each failure is logged.
const logArguments = process.env.ARZI_TEST_LOGS === 'true' ? [] : ['--silent'];
const maxWorkers =
  process.env.ARZI_TEST_WORKERS ?? String(Math.min(availableParallelism(), 4));

// The emulators slow down as they gather listeners and function processes, so each stage starts its own.
const STAGES = [
  { projects: ['unit', 'app'], needsEmulators: false, maxWorkers },
  { projects: ['server'], needsEmulators: true, maxWorkers },
  // These share one emulator project and its clock, so their files run one at a time.
  ...['1/3', '2/3', '3/3'].map(shard => ({
    projects: ['acceptance'],
    needsEmulators: true,
    maxWorkers: '1',
    shard,
  })),
  { projects: ['browser'], needsEmulators: true, maxWorkers: '1' },
];

function spawnJest(stage, extraArguments, stdio) {
  const stageArguments = [
    `--maxWorkers=${stage.maxWorkers}`,
    `--shard=${stage.shard ?? '1/1'}`,
    '--selectProjects',
    ...stage.projects,
  ];
  return spawn(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      ...jestArguments,
      ...extraArguments,
      ...stageArguments,
    ],
    { stdio },
  );
}

async function hasTests(stage) {
  const listing = await text(
    spawnJest(stage, ['--listTests'], ['ignore', 'pipe', 'inherit']).stdout,
  );
  return /\.test\.tsx?$/m.test(listing);
}

async function runStage(stage) {
  // Firestore leaves a 45 s timer behind after terminate().
  const [exitCode] = await once(
    spawnJest(stage, ['--forceExit', ...logArguments], 'inherit'),
    'exit',
  );
  if (exitCode !== 0) {
    process.exitCode = 1;
  }
}

async function runTests() {
  const selections = await Promise.all(STAGES.map(hasTests));
  const stages = STAGES.filter((_stage, index) => selections[index]);
  if (stages.length === 0) {
    throw new Error(`No test file matches ${jestArguments.join(' ')}`);
  }
  for (const stage of stages) {
    await (stage.needsEmulators
      ? runWithEmulators(() => runStage(stage))
      : runStage(stage));
  }
}

void runTests();
