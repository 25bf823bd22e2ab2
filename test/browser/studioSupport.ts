import { remoteCommands } from '../../dev/commands/remoteCommands';
import { launchChromium } from '../../dev/screenshots/launchChromium';
import {
  DESKTOP_VIEWPORT,
  pressButton,
  signInToStudio,
  waitForSave,
} from '../../dev/studio/openStudio';

/** Resets the emulators and starts Chromium. A page error or a CSP violation fails the running test. */
export function setUpStudio() {
  const pageErrors = [];
  let browser;

  beforeAll(async () => {
    [browser] = await Promise.all([
      launchChromium(),
      remoteCommands.resetData(),
    ]);
  });
  afterEach(() => expect(pageErrors.splice(0)).toEqual([]));
  afterAll(() => browser.close());

  /** Opens a page in a browser context of its own, signed in as `uid` if given. */
  return async function openPage(uid?: string) {
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    context.on('weberror', webError =>
      pageErrors.push(webError.error().message),
    );
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        pageErrors.push(message.text());
      }
    });
    const page = await context.newPage();
    if (uid) {
      await signInToStudio(page, uid);
    }
    return page;
  };
}

export const getInput = (scope, label) =>
  scope.getByLabel(label, { exact: true });
export const getPreview = page => page.getByRole('region', { name: 'Preview' });

export async function openServiceList(page) {
  await page
    .getByRole('navigation')
    .getByRole('link', { name: 'Services' })
    .click();
  await page.getByRole('heading', { name: 'Services', exact: true }).waitFor();
}

export async function createDraft(page, name, sourceName?: string) {
  await openServiceList(page);
  await pressButton(page, 'New service');
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Department').selectOption('Revenue Department');
  await getInput(page, 'Start from').selectOption(
    sourceName ?? 'A blank service',
  );
  if (!sourceName) {
    await getInput(page, 'Decided by').selectOption('Tehsildar');
  }
  await pressButton(page, 'Create draft');
  await waitForSave(page);
}

export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return Buffer.concat(await (await download.createReadStream()).toArray());
}

export async function exportDefinition(page) {
  return JSON.parse(
    (await readDownload(page, () => pressButton(page, 'Export'))).toString(),
  );
}
