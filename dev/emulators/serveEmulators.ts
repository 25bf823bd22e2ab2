import { startEmulators } from './startEmulators';

async function serveEmulators() {
  const emulators = await startEmulators();
  console.log(
    `Scratch emulators are ready (process ${process.pid}). Tests, screenshots and benchmarks reuse them.`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => emulators.stop());
  }
}

void serveEmulators();
