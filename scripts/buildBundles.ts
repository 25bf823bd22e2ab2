import { rmSync } from 'node:fs';
import { buildBundle, OUTPUT_DIRECTORY } from './buildBundle';
import {
  findCodegenProblems,
  findUnlinkedPackages,
} from './checkNativeModules';
import { PLATFORMS, VARIANTS } from './variants';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

const bundles = VARIANTS.flatMap(variant =>
  PLATFORMS.map(platform => buildBundle(variant, platform)),
);
const problems = [
  ...bundles.flatMap(bundle => bundle.problems),
  ...findUnlinkedPackages(bundles),
  ...findCodegenProblems(),
];

for (const { fileName, modulePaths, bytecodeMegabytes } of bundles) {
  const megabytes = bytecodeMegabytes.toFixed(2);
  console.log(
    `${fileName}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
  );
}
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
