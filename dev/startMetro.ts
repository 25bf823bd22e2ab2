import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { PORTS } from './emulators/ports';
import { LOOPBACK_HOST } from './emulators/settings';

const LOG_PATH = 'build/metro.log';

export function startMetro() {
  const log = openSync(LOG_PATH, 'w');
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--host',
      LOOPBACK_HOST,
      '--port',
      String(PORTS.metro),
      '--no-interactive',
    ],
    { stdio: ['ignore', log, log] },
  );
  const exit = once(metro, 'exit');
  metro.once('exit', exitCode => {
    if (exitCode) {
      console.error(`Metro exited with code ${exitCode}; see ${LOG_PATH}`);
    }
  });
  process.once('exit', () => metro.kill());
  return {
    url: `http://${LOOPBACK_HOST}:${PORTS.metro}/`,
    async stop() {
      metro.kill();
      await exit;
    },
  };
}
