import { languageSchema, type Language } from '@arzi/domain';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { seedEmulators } from '../seed/seedEmulators';
import { runWithEmulators } from '../emulators/startEmulators';
import { startBundledPreview } from '../preview/startPreview';
import {
  ALL_DISPLAYS,
  DEFAULT_DISPLAY,
  type DisplayVariant,
} from './displayVariants';
import { launchChromium } from './launchChromium';
import { loadScenarios } from './loadScenarios';
import { runScenario } from './runScenario';
import type { ScenarioFile } from './scenario';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'all-variants': { type: 'boolean' },
      language: { type: 'string', default: 'en' },
    },
  });
  return {
    filters: positionals.length > 0 ? positionals : [''],
    language: languageSchema.parse(values.language),
    displays: values['all-variants'] ? ALL_DISPLAYS : [DEFAULT_DISPLAY],
  };
}

/** Each file gets new emulators, so that it inherits neither another's data nor its listeners. */
async function runScenarios(
  browser: Browser,
  scenarioFiles: ScenarioFile[],
  language: Language,
  displays: DisplayVariant[],
) {
  const captures: { filePath: string; display: DisplayVariant }[] = [];
  for (const { scenarios, seedApplicationCount } of scenarioFiles) {
    if (scenarios.length === 0) {
      continue;
    }
    await runWithEmulators(async () => {
      let isSeeded = false;
      for (const scenario of scenarios) {
        if (!isSeeded) {
          await seedEmulators(seedApplicationCount);
          isSeeded = true;
        }
        try {
          await runScenario(browser, scenario, {
            language,
            displays,
            outputDirectory: OUTPUT_DIRECTORY,
            onCapture: (filePath, display) =>
              captures.push({ filePath, display }),
          });
          console.log(`PASS ${scenario.name}`);
        } catch (error) {
          console.error(`FAIL ${scenario.name}`, error);
          process.exitCode = 1;
          // The scenario may have stopped with an outage or the clock still set.
          isSeeded = false;
        }
      }
    });
  }

  for (const display of displays) {
    const filePaths = captures
      .filter(capture => capture.display === display)
      .map(capture => capture.filePath);
    const pathPrefix = path.join(SHEET_DIRECTORY, language + display.suffix);
    const sheetPaths = await writeContactSheets(browser, filePaths, pathPrefix);
    sheetPaths.forEach(sheetPath => console.log(sheetPath));
  }
}

async function captureScreenshots() {
  const { filters, language, displays } = parseCommandLine();
  const scenarioFiles = await loadScenarios(filters);
  await rm(path.join(OUTPUT_DIRECTORY, 'failures'), {
    recursive: true,
    force: true,
  });
  await mkdir(SHEET_DIRECTORY, { recursive: true });

  const preview = await startBundledPreview();
  try {
    const browser = await launchChromium();
    await runScenarios(browser, scenarioFiles, language, displays).finally(() =>
      browser.close(),
    );
  } finally {
    await preview.stop();
  }
}

captureScreenshots().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
