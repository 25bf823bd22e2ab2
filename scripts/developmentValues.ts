import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../dev/emulators/settings';
import { LOGINS, TEST_PASSWORD } from '../dev/seed/logins';

const { auth, firestore, functions } = getPorts(0);
const EMULATOR_HOSTS = [LOOPBACK_HOST, 'localhost', '10.0.2.2'];

/** Text that no production bundle may contain. */
export const DEVELOPMENT_VALUES = [
  PROJECT_ID,
  TEST_PASSWORD,
  ...LOGINS.flatMap(login => [login.email, login.mobile]),
  ...EMULATOR_HOSTS.flatMap(host =>
    [auth, firestore, functions].map(port => `${host}:${port}`),
  ),
];
