import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ScenarioFile } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const DEFAULT_SEED_APPLICATION_COUNT = 60;

/** Returns the scenarios whose file name or own name contains one of `filters`, grouped by file. */
export async function loadScenarios(
  filters: string[],
): Promise<ScenarioFile[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const matches: ScenarioFile[] = [];
  for (const fileName of fileNames
    .filter(name => name.endsWith('.ts'))
    .sort()) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const {
      scenarios,
      seedApplicationCount = DEFAULT_SEED_APPLICATION_COUNT,
    }: Partial<ScenarioFile> = await import(fileUrl.href);
    if (!scenarios) {
      throw new Error(`scenarios/${fileName} does not export "scenarios"`);
    }
    matches.push({
      seedApplicationCount,
      scenarios: scenarios.filter(({ name }) =>
        filters.some(
          filter => fileName.includes(filter) || name.includes(filter),
        ),
      ),
    });
  }
  if (matches.every(({ scenarios }) => scenarios.length === 0)) {
    throw new Error(`No scenario matches filters ${JSON.stringify(filters)}`);
  }
  return matches;
}
