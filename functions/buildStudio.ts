import path from 'node:path';
import { POLICY_FILE_NAME, STUDIO_DIRECTORY } from './src/studio/siteFiles';

interface StudioBuild {
  /** The directory of the entry point's index.html. */
  rootDirectory: string;
  packageDirectory: string;
  /** The only origins that the page may send requests to. */
  connectOrigins: string[];
  /** Global constants, each as JSON. */
  constants: Record<string, string>;
  isWatching?: boolean;
}

function createPolicy(connectOrigins: string[]): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    `connect-src ${connectOrigins.join(' ') || "'none'"}`,
    // The PDF preview.
    'frame-src blob:',
    'object-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Builds Studio into a functions package. Vite sets this process's NODE_ENV to "production". */
export async function buildStudio(options: StudioBuild): Promise<void> {
  const { build } = await import('vite');
  await build({
    configFile: false,
    root: options.rootDirectory,
    base: './',
    logLevel: 'error',
    define: options.constants,
    build: {
      outDir: path.resolve(options.packageDirectory, STUDIO_DIRECTORY),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      watch: options.isWatching ? {} : null,
    },
    plugins: [
      {
        name: 'content-security-policy',
        generateBundle() {
          this.emitFile({
            type: 'asset',
            fileName: POLICY_FILE_NAME,
            source: createPolicy(options.connectOrigins),
          });
        },
      },
    ],
  });
}
