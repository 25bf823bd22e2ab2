import path from 'node:path';
import type { InlineConfig } from 'vite';
import { LOOPBACK_HOST } from '../emulators/settings';
import { IS_PERSISTENT, PORTS } from '../emulators/ports';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// React Native libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}/`;

const ADDRESS = { host: LOOPBACK_HOST, port: PORTS.preview, strictPort: true };

function createViteConfig({
  isDevelopment,
}: {
  isDevelopment: boolean;
}): InlineConfig {
  const define = { global: 'globalThis', __DEV__: String(isDevelopment) };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, 'build/vite'),
    logLevel: 'warn',
    define: {
      ...define,
      // The page derives the emulators' ports from these, as this process does.
      'process.env.ARZI_PORT_OFFSET': JSON.stringify(
        process.env.ARZI_PORT_OFFSET ?? '0',
      ),
      'process.env.ARZI_PERSISTENT_EMULATORS': JSON.stringify(
        String(IS_PERSISTENT),
      ),
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        transform: { define },
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
    server: { ...ADDRESS, fs: { allow: [PROJECT_DIRECTORY] } },
    preview: ADDRESS,
  };
}

/** Serves the source files, and reloads the page when one changes. */
export async function startPreview(): Promise<PreviewServer> {
  // Vite is an ES module, and tsx runs this file as CommonJS.
  const { createServer } = await import('vite');
  const server = await createServer(createViteConfig({ isDevelopment: true }));
  await server.listen();
  return { url: PREVIEW_URL, stop: () => server.close() };
}

/** Builds one bundle and serves it. A new page loads it far faster than the source files. */
export async function startBundledPreview(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const config = createViteConfig({ isDevelopment: false });
  await build(config);
  const server = await preview(config);
  return { url: PREVIEW_URL, stop: () => server.close() };
}
