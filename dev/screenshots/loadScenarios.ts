import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns the scenarios whose file name or own name contains `filter`. */
export async function loadScenarios(filter: string): Promise<Scenario[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const matches: Scenario[] = [];
  for (const fileName of fileNames
    .filter(name => name.endsWith('.ts'))
    .sort()) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { scenarios }: { scenarios?: Scenario[] } = await import(
      fileUrl.href
    );
    if (!scenarios) {
      throw new Error(`scenarios/${fileName} does not export "scenarios"`);
    }
    matches.push(
      ...scenarios.filter(
        ({ name }) => fileName.includes(filter) || name.includes(filter),
      ),
    );
  }
  if (matches.length === 0) {
    throw new Error(`No scenario matches filter "${filter}"`);
  }
  return matches;
}
