import path from 'node:path';
import { FORMAT_VERSION } from '@arzi/domain';
import pRetry from 'p-retry';
import { remoteCommands } from '../../commands/remoteCommands';
import {
  DESKTOP_VIEWPORT,
  STUDIO_URL,
  openSection,
  pressButton,
  signInToStudio,
  waitForSave,
} from '../../studio/openStudio';
import type { Scenario, ScenarioContext } from '../scenario';

const MIN_PAINTED_PNG_BYTES = 15_000;

type Page = ScenarioContext['page'];
type Capture = (name: string) => Promise<unknown>;

/** Studio is an English desktop app, so the phone's display variants do not apply. */
function defineScenario(
  name: string,
  run: (page: Page, capture: Capture) => Promise<void>,
): Scenario {
  return {
    name,
    async run({ page, outputDirectory }) {
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await run(page, async captureName => {
        await page.evaluate(() => document.fonts.ready);
        await page.screenshot({
          path: path.join(outputDirectory, 'studio', `${captureName}.png`),
          scale: 'css',
          animations: 'disabled',
        });
      });
    },
  };
}

async function openItem(page: Page, title: RegExp) {
  await page.getByRole('button', { name: title, expanded: false }).click();
}

/** Chromium's PDF viewer signals nothing, but a blank frame compresses to a far smaller PNG than a page. */
function waitForPdfPaint(page: Page): Promise<void> {
  return pRetry(
    async () => {
      const { length } = await page.getByTitle('Sample document').screenshot();
      if (length < MIN_PAINTED_PNG_BYTES) {
        throw new Error(`The PDF frame is blank: its PNG has ${length} bytes`);
      }
    },
    { retries: 20, factor: 1 },
  );
}

async function captureSignIn(page: Page, capture: Capture) {
  await page.goto(STUDIO_URL);
  await pressButton(page, 'Sign in');
  await capture('sign-in');
  await pressButton(page, 'Sign in with a code by SMS');
  await page.getByLabel('Mobile number').fill('90000 00002');
  await pressButton(page, 'Send code');
  await page.getByLabel('Code').waitFor();
  await capture('sign-in-code');
  await pressButton(page, 'Sign in with a password');
  await pressButton(page, 'Forgot your password?');
  await capture('reset-password');
  await signInToStudio(page, 'citizen');
  await capture('no-role');
}

async function captureEditor(page: Page, capture: Capture) {
  await signInToStudio(page, 'mh-designer');
  await page.getByRole('link', { name: 'Domicile certificate' }).click();
  await page.getByRole('button', { name: 'Export version 1' }).waitFor();
  await capture('service');
  await openSection(page, 'Services');
  await page.getByRole('link', { name: 'Income certificate' }).click();
  await pressButton(page, 'Edit');
  await waitForSave(page);
  await capture('editor-details');
  const itemsByTab = {
    Form: /^Gender/,
    Applicants: null,
    Steps: /^Field enquiry/,
    Rules: /^Hide Land/,
    Reports: /^Income by source/,
    Translations: null,
    Publish: null,
  };
  for (const [tab, itemTitle] of Object.entries(itemsByTab)) {
    await openSection(page, tab);
    if (itemTitle) {
      await openItem(page, itemTitle);
    }
    await capture(`editor-${tab.toLowerCase()}`);
  }
  await openSection(page, 'Document');
  await waitForPdfPaint(page);
  await capture('editor-document');

  await openSection(page, 'Rules');
  await openItem(page, /^Hide Land/);
  await page.getByLabel('Compare field').selectOption('income');
  await page.getByLabel('Condition', { exact: true }).fill('inco');
  await waitForSave(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await capture('editor-rule-error.dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.context().setOffline(true);
  await pressButton(page, 'Add rule');
  await openSection(page, 'Publish');
  await page.getByRole('button', { name: 'Save again' }).waitFor();
  await capture('editor-problems-unsaved');
  await page.context().setOffline(false);
  await waitForSave(page);

  await openSection(page, 'Services');
  await page.getByText('Changes to version').waitFor();
  await capture('services');
  await pressButton(page, 'New service');
  await capture('new-service');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Import');
  await page.getByLabel('Definition file').setInputFiles({
    name: 'service.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{}'),
  });
  await page.getByRole('alert').waitFor();
  await capture('import-refused');
  await pressButton(page, 'Cancel');

  await page.getByRole('link', { name: 'Water connection' }).click();
  await pressButton(page, 'Edit');
  await openSection(page, 'Steps');
  await openItem(page, /A web service/);
  await capture('editor-web-service');
  await page.goto(`${STUDIO_URL}/#/staff`);
  await page.getByRole('heading', { name: 'Page not found' }).waitFor();
  await capture('not-found');
}

async function captureAdministration(page: Page, capture: Capture) {
  await signInToStudio(page, 'mh-tenantAdmin');
  for (const title of [
    'Failed jobs',
    'Government',
    'Offices',
    'Roles',
    'Payment gateways',
    'Web services',
    'Departments',
  ]) {
    await openSection(page, title);
    await capture(title.toLowerCase().replace(' ', '-'));
  }
  await pressButton(page, 'Edit Revenue Department');
  await capture('edit-department');
  await pressButton(page, 'Cancel');
  await openSection(page, 'Staff');
  await capture('staff');
  await page
    .getByRole('row', { name: 'mh-clerk@' })
    .getByRole('button', { name: 'Edit' })
    .click();
  await capture('edit-staff');
  await pressButton(page, 'Cancel');

  const createdAt = new Date().toISOString();
  await remoteCommands.mergeDocument('jobs/sample-failure', {
    formatVersion: FORMAT_VERSION,
    id: 'sample-failure',
    type: 'pushToLocker',
    tenantId: 'mh',
    payload: {},
    status: 'failed',
    attempts: 8,
    lastError: 'The locker connector returned status 503',
    nextAttemptAt: createdAt,
    createdAt,
  });
  await openSection(page, 'Failed jobs');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed-jobs-retry');
}

export const scenarios: Scenario[] = [
  defineScenario('studio-sign-in', captureSignIn),
  defineScenario('studio-editor', captureEditor),
  defineScenario('studio-administration', captureAdministration),
];
