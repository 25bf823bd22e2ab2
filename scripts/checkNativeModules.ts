import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { readReactNativeOutput, ROOT_DIRECTORY } from './reactNativeCli';
import type { Platform } from './variants';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const CODEGEN_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/codegen');
const APP_SPEC_FILE_NAMES = [
  'NativeDocumentPrinterSpec.java',
  'ArziSpecs-generated.mm',
];
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

function isNativePackage(packageName: string): boolean {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  return readdirSync(directory).some(name => name.endsWith('.podspec'));
}

function listNativePackages(modulePaths: string[]): string[] {
  const packageNames = new Set(
    modulePaths.flatMap(
      modulePath => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? [],
    ),
  );
  // The native projects link React Native themselves.
  packageNames.delete('react-native');
  return [...packageNames].filter(isNativePackage);
}

/** Describes each bundled native package that is not autolinked on its bundle's platform. */
export function findUnlinkedPackages(
  bundles: { platform: Platform; modulePaths: string[] }[],
): string[] {
  const config: CliConfig = JSON.parse(readReactNativeOutput(['config']));
  const problems = bundles.flatMap(({ platform, modulePaths }) =>
    listNativePackages(modulePaths)
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`),
  );
  return [...new Set(problems)];
}

/** Runs codegen for the app and its libraries, and checks the app's output. */
export function findCodegenProblems(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  readReactNativeOutput(['codegen', '--outputPath', CODEGEN_DIRECTORY]);
  const generatedNames = readdirSync(CODEGEN_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  }).map(entry => entry.name);
  return APP_SPEC_FILE_NAMES.filter(name => !generatedNames.includes(name)).map(
    name => `codegen did not write ${name}`,
  );
}
