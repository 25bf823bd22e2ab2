import { cp, mkdir, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { dependencies } from './package.json';

/** Installed at deployment: the platform's SDKs, and a native module. */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  '@myriaddreamin/typst-ts-node-compiler',
] as const;
const ASSETS_DIRECTORY = path.join(__dirname, 'assets');

/**
 * Writes a package that installs without the workspace into `outputDirectory`,
 * and returns the esbuild options that bundle `entryPoint` into it.
 */
export async function prepareFunctionsPackage(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const manifest = {
    name: 'arzi-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map(name => [name, dependencies[name]]),
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
  if (existsSync(ASSETS_DIRECTORY)) {
    await cp(ASSETS_DIRECTORY, path.join(outputDirectory, 'assets'), {
      recursive: true,
      dereference: true,
    });
  }
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    jsx: 'automatic',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'error',
  };
}
