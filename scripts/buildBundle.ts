import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { DEVELOPMENT_VALUES } from './developmentValues';
import { findBundleProblems } from './findBundleProblems';
import { ROOT_DIRECTORY, runReactNative } from './reactNativeCli';
import type { Platform, Variant } from './variants';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermesc has no binary for platform ${process.platform}`);
  }
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // The same flags as a release build, which moves debug information to a map.
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compiler),
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

/** Writes one production bundle with its bytecode, and checks its content. */
export function buildBundle(variant: Variant, platform: Platform) {
  const fileName = `${variant}.${platform}.js`;
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileName);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    `--entry-file=index.${variant}.js`,
    `--platform=${platform}`,
    '--dev=false',
    // A Hermes release build does not minify.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const modulePaths = readModulePaths(sourceMapPath);
  const code = readFileSync(bundlePath, 'utf8');
  return {
    fileName,
    platform,
    modulePaths,
    bytecodeMegabytes: compileBytecode(bundlePath) / BYTES_PER_MEGABYTE,
    problems: findBundleProblems(
      { variant, code, modulePaths },
      DEVELOPMENT_VALUES,
    ).map(problem => `${fileName} ${problem}`),
  };
}
