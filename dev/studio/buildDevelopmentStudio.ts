import { buildStudio } from '../../functions/buildStudio';
import { IS_PERSISTENT, PORTS } from '../emulators/ports';
import { LOOPBACK_HOST } from '../emulators/settings';

const [packageDirectory] = process.argv.slice(2);
if (packageDirectory === undefined) {
  throw new Error('Usage: buildDevelopmentStudio.ts PACKAGE_DIRECTORY');
}

void buildStudio({
  rootDirectory: __dirname,
  packageDirectory,
  connectOrigins: [PORTS.auth, PORTS.firestore, PORTS.functions].map(
    port => `http://${LOOPBACK_HOST}:${port}`,
  ),
  constants: { EMULATOR_PORTS: JSON.stringify(PORTS) },
  isWatching: IS_PERSISTENT,
});
