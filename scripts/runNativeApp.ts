import { execFileSync } from 'node:child_process';
import { z } from 'zod';
import { PORTS } from '../dev/emulators/ports';
import { runReactNative } from './reactNativeCli';
import { PLATFORMS, VARIANTS, type Variant } from './variants';

const ANDROID_APPLICATION_IDS: Record<Variant, string> = {
  citizen: 'org.arzi.citizen',
  workflow: 'org.arzi.desk',
};
// `npm run dev` already runs Metro.
const METRO_ARGUMENTS = ['--no-packager', '--port', String(PORTS.metro)];
const USAGE =
  'Usage: npm run android|ios -- citizen|workflow [React Native CLI options]';

const argumentsSchema = z.tuple(
  [z.enum(PLATFORMS), z.enum(VARIANTS)],
  z.string(),
);

function runAndroidApp(variant: Variant, cliArguments: string[]): void {
  // Makes the host's loopback ports reachable at the same address on the phone.
  for (const port of Object.values(PORTS)) {
    execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  runReactNative([
    'run-android',
    `--mode=${variant}Debug`,
    `--appId=${ANDROID_APPLICATION_IDS[variant]}`,
    '--active-arch-only',
    ...METRO_ARGUMENTS,
    ...cliArguments,
  ]);
}

function runIosApp(variant: Variant, cliArguments: string[]): void {
  runReactNative([
    'run-ios',
    `--scheme=${variant}`,
    ...METRO_ARGUMENTS,
    ...cliArguments,
  ]);
}

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error(USAGE);
  process.exit(2);
}

const [platform, selectedVariant, ...extraArguments] = parsedArguments.data;
const runApp = platform === 'android' ? runAndroidApp : runIosApp;
try {
  runApp(selectedVariant, extraArguments);
} catch (error) {
  console.error(`${error}\nSee docs/native-builds.md for the prerequisites.`);
  process.exit(1);
}
