import type { Language } from '@arzi/domain';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import { formatPreviewQuery } from '../preview/previewOptions';
import { PREVIEW_URL } from '../preview/startPreview';
import {
  applyDisplay,
  DEFAULT_DISPLAY,
  type DisplayVariant,
} from './displayVariants';
import type { Scenario } from './scenario';
import { trackFirestoreChannels } from './trackFirestoreChannels';

const ACTION_TIMEOUT_MS = 45_000;
const MAX_FRAME_COUNT = 8;

export interface RunSettings {
  language: Language;
  displays: DisplayVariant[];
  outputDirectory: string;
  onCapture: (filePath: string, display: DisplayVariant) => void;
}

/** Repeats until two frames are equal. A spinner never settles, hence the limit. */
async function writeStableScreenshot(page: Page, filePath: string) {
  let previousFrame: Buffer | undefined;
  for (let index = 0; index < MAX_FRAME_COUNT; index++) {
    const frame = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

/** Runs `scenario` in a new browser context. Throws if it fails or the page throws. */
export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  { language, displays, outputDirectory, onCapture }: RunSettings,
): Promise<void> {
  const page = await browser.newPage({
    viewport: DEFAULT_DISPLAY.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Kolkata',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const closeFirestoreChannels = trackFirestoreChannels(page);
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  const i18n = createI18n(language);
  const languageSuffix = language === 'en' ? '' : `.${language}`;

  async function capture(name: string) {
    for (const display of displays) {
      const filePath = path.join(
        outputDirectory,
        `${name}${languageSuffix}${display.suffix}.png`,
      );
      await applyDisplay(page, display);
      await writeStableScreenshot(page, filePath);
      onCapture(filePath, display);
    }
    await applyDisplay(page, DEFAULT_DISPLAY);
  }

  function translateKey(key: string, values?: Record<string, unknown>) {
    const text = i18n.t(key, { ...values, defaultValue: '' });
    if (!text) {
      throw new Error(`Translation key "${key}" does not exist`);
    }
    return text;
  }

  try {
    await scenario.run({
      page,
      language,
      outputDirectory,
      capture,
      t: translateKey,
      open: async options => {
        await page.goto(
          PREVIEW_URL + formatPreviewQuery({ language, ...options }),
        );
      },
    });
  } catch (error) {
    await page.screenshot({
      path: path.join(outputDirectory, 'failures', `${scenario.name}.png`),
    });
    throw pageErrors.length > 0
      ? new AggregateError([...pageErrors, error], 'The page threw an error')
      : error;
  } finally {
    await page.close();
    await closeFirestoreChannels();
  }
  if (pageErrors.length > 0) {
    throw new AggregateError(pageErrors, 'The page threw an error');
  }
}
