import type { Language } from '@arzi/domain';
import type { Page } from 'playwright-core';
import type { PreviewOptions } from '../preview/previewOptions';

export interface ScenarioContext {
  page: Page;
  language: Language;
  /** For other output, such as a downloaded PDF. */
  outputDirectory: string;
  /** Loads the preview. `options.language` defaults to the run's language. */
  open: (options: PreviewOptions) => Promise<void>;
  /** Translates `namespace:key` into the run's language. */
  t: (key: string, values?: Record<string, unknown>) => string;
  /** Writes `build/screenshots/<name>.png`. Wait for the expected content first. */
  capture: (name: string) => Promise<void>;
}

export interface Scenario {
  name: string;
  run: (context: ScenarioContext) => Promise<void>;
}

/** The exports of a file in `scenarios/`. */
export interface ScenarioFile {
  scenarios: Scenario[];
  /** The number of sample applications to seed for the file. Omitted, it is 60. */
  seedApplicationCount: number;
}
