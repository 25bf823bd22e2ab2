import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  readReactNativeOutput,
  ROOT_DIRECTORY,
  runReactNative,
} from './reactNativeCli';
import { PLATFORMS, type Platform } from './variants';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const CODEGEN_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/codegen');
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

function isNativePackage(packageName: string): boolean {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  return readdirSync(directory).some(name => name.endsWith('.podspec'));
}

/** Describes each bundled native package that autolinking does not link. */
export function findUnlinkedPackages(modulePaths: string[]): string[] {
  const config: CliConfig = JSON.parse(readReactNativeOutput(['config']));
  const packageNames = new Set(
    modulePaths.flatMap(
      modulePath => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? [],
    ),
  );
  // The native projects link React Native themselves.
  packageNames.delete('react-native');
  return [...packageNames]
    .filter(isNativePackage)
    .flatMap(packageName =>
      PLATFORMS.filter(
        platform => !config.dependencies[packageName]?.platforms[platform],
      ).map(platform => `${packageName} is not autolinked on ${platform}`),
    );
}

/** Runs codegen for the app and its libraries, and checks the app's output. */
export function findCodegenProblems(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNative(['codegen', '--outputPath', CODEGEN_DIRECTORY]);
  return [
    'android/app/build/generated/source/codegen/java/org/arzi/specs/NativeDocumentPrinterSpec.java',
    'build/generated/ios/ReactCodegen/ArziSpecs/ArziSpecs.h',
  ]
    .filter(file => !existsSync(path.join(CODEGEN_DIRECTORY, file)))
    .map(file => `codegen did not write ${file}`);
}
