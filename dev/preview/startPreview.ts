import path from 'node:path';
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

export async function startPreview(): Promise<PreviewServer> {
  // Vite is an ES module, and tsx runs this file as CommonJS.
  const { createServer } = await import('vite');
  const define = { global: 'globalThis', __DEV__: 'true' };
  const server = await createServer({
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
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
      },
    },
    server: {
      host: LOOPBACK_HOST,
      port: PORTS.preview,
      strictPort: true,
      fs: { allow: [PROJECT_DIRECTORY] },
    },
  });
  await server.listen();
  return { url: PREVIEW_URL, stop: () => server.close() };
}
