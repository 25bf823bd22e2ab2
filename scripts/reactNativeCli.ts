import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

/** Streams the output, and throws on a non-zero exit code. */
export function runReactNative(cliArguments: string[]): void {
  execFileSync(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

export function readReactNativeOutput(cliArguments: string[]): string {
  return execFileSync(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}
