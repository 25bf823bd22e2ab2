import { build } from 'esbuild';
import { prepareFunctionsPackage } from './bundleFunctions';

void prepareFunctionsPackage(
  'functions/src/index.ts',
  process.argv[2] ?? 'build/functions',
).then(build);
