import { readFileSync } from 'node:fs';
import { remoteCommands } from '../../dev/commands/remoteCommands';
import { PORTS } from '../../dev/emulators/ports';
import { getFunctionUrl, LOOPBACK_HOST } from '../../dev/emulators/settings';
import { TEST_PASSWORD, getLogin } from '../../dev/seed/logins';
import {
  openSection,
  pressButton,
  waitForSave,
} from '../../dev/studio/openStudio';
import { readPdfText } from '../support/inspectPdf';
import { listAxeViolations } from '../support/listAxeViolations';
import {
  createDraft,
  exportDefinition,
  getInput,
  getPreview,
  openServiceList,
  readDownload,
  setUpStudio,
} from './studioSupport';

const MARKUP = '<img src=x onerror=alert(1)><b>Bold</b>';
const SAMPLE_TEXT = readFileSync('dev/seed/catalogue/mh/income.json', 'utf8');
const openPage = setUpStudio();
let page;

beforeAll(async () => {
  page = await openPage('mh-designer');
});

function grantRoleWithoutOffice(role) {
  return remoteCommands.callAs('mh-tenantAdmin', 'setStaffRoles', {
    contact: getLogin(`mh-${role}`).email,
    grants: [{ role, departmentId: 'mh-revenue', officeId: null }],
  });
}

async function downloadAsCitizen(fileId) {
  const signIn = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        email: getLogin('citizen').email,
        password: TEST_PASSWORD,
      }),
    },
  );
  const response = await fetch(
    `${getFunctionUrl(PORTS, 'web')}/files/${fileId}`,
    {
      headers: { Authorization: `Bearer ${(await signIn.json()).idToken}` },
    },
  );
  return Buffer.from(await response.arrayBuffer());
}

async function chooseImportFile(text) {
  await openServiceList(page);
  await pressButton(page, 'Import');
  await page.getByLabel('Definition file').setInputFiles({
    name: 'service.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function importDefinition(text) {
  await chooseImportFile(text);
  await page.getByRole('dialog').getByText('Income certificate').waitFor();
  await pressButton(page, 'Import as a draft');
  await waitForSave(page);
  return exportDefinition(page);
}

test('a two-step service with a fee rule is published by hand, and a citizen receives its certificate', async () => {
  await Promise.all(['clerk', 'tehsildar'].map(grantRoleWithoutOffice));
  await createDraft(page, 'Market stall permit');
  await getInput(page, 'Fee in rupees').fill('₹50');

  await openSection(page, 'Form');
  await pressButton(page, 'Add field');
  await page.keyboard.type('Days');
  await page.keyboard.press('Tab');
  await getInput(page, 'Type').selectOption('Number');

  await openSection(page, 'Steps');
  await pressButton(page, 'Add step');
  await page.keyboard.type('Document check');
  await getInput(page, 'Role').selectOption('Clerk');
  await pressButton(page, 'Move Document check up');

  await openSection(page, 'Rules');
  await pressButton(page, 'Add rule');
  await getInput(page, 'Effect').selectOption('Change the fee');
  await getInput(page, 'Amount in rupees').fill('20 * da');
  await pressButton(page, 'days Days');
  await getInput(page, 'Compare field').selectOption('Days');
  await getInput(page, 'Value').fill('2');
  await pressButton(page, 'Add to condition');
  await getInput(getPreview(page), 'Days').fill('3');
  await page.getByLabel('Total fee').getByText('₹110').waitFor();

  await openSection(page, 'Document');
  await getInput(page, 'Text').fill('Trading days for {{ fullName }}: ');
  await pressButton(page, 'Insert Days');
  await openSection(page, 'Publish');
  await pressButton(page, 'Publish version 1');
  await page.getByRole('heading', { name: 'Version history' }).waitFor();

  const { id } = await remoteCommands.createApplication({
    serviceId: 'mh-market-stall-permit',
    values: { fullName: 'Asha Kulkarni', days: '3' },
    until: 'decided',
  });
  await remoteCommands.runJobs();
  const application = await remoteCommands.readDocument(`applications/${id}`);
  const { steps } = await remoteCommands.readDocument(
    'services/mh-market-stall-permit/versions/1',
  );
  expect(steps.map(step => step.role)).toEqual(['clerk', 'tehsildar']);
  expect(application).toMatchObject({ status: 'delivered', feePaise: 11_000 });
  expect(
    readPdfText(await downloadAsCitizen(application.documentIds.output)),
  ).toContain('Trading days for Asha Kulkarni: 3');
});

test('markup in a name and a template stays text on the page and in the PDF', async () => {
  await createDraft(page, MARKUP);
  await openSection(page, 'Document');
  await getInput(page, 'Text').fill('#strong[Typst] <i>HTML</i>');
  await openSection(page, 'Details');
  await pressButton(page, 'PDF');

  const pdf = await readDownload(page, () =>
    page.getByRole('link', { name: 'Download the sample' }).click(),
  );

  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(
    MARKUP,
  );
  expect(readPdfText(pdf)).toContain('#strong[Typst] <i>HTML</i>');
});

test('a file with a byte-order mark and Windows line ends imports like a clean one', async () => {
  const expected = await importDefinition(SAMPLE_TEXT);

  expect(
    await importDefinition(`\ufeff${SAMPLE_TEXT.replaceAll('\n', '\r\n')}`),
  ).toEqual(expected);
});

test.each([
  ['size limit of 384 KiB', JSON.stringify({ padding: 'x'.repeat(400_000) })],
  ['nesting limit of 12 levels', `${'['.repeat(5000)}${']'.repeat(5000)}`],
])('an import past the %s is refused', async (limit, text) => {
  await chooseImportFile(text);

  expect(await page.getByRole('alert').textContent()).toContain(limit);
  await pressButton(page, 'Cancel');
});

test('a deactivated service is reactivated', async () => {
  await remoteCommands.mergeDocument('services/mh-senior', { active: false });
  await openServiceList(page);
  await page.getByRole('link', { name: 'Senior citizen certificate' }).click();

  await pressButton(page, 'Reactivate');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Reactivate' })
    .click();
  await page.getByText('Live').waitFor();

  expect((await remoteCommands.readDocument('services/mh-senior')).active).toBe(
    true,
  );
});

test("a designer of another tenant cannot open the department's draft", async () => {
  await createDraft(page, 'Private');
  const otherPage = await openPage('tn-designer');

  await otherPage.goto(page.url());
  await otherPage.getByRole('heading', { name: 'Page not found' }).waitFor();

  expect(await otherPage.getByText('Private').count()).toBe(0);
  await otherPage.close();
});

describe('axe-core', () => {
  beforeAll(() => createDraft(page, 'Accessible copy', 'Income certificate'));

  test.each([
    { title: 'Details' },
    { title: 'Form', itemName: /^Family members/ },
    { title: 'Applicants' },
    { title: 'Steps', itemName: /^Field enquiry/ },
    { title: 'Rules', itemName: /^Refuse/ },
    { title: 'Document' },
    { title: 'Reports', itemName: /^Income by source/ },
    { title: 'Translations' },
    { title: 'Publish' },
    { title: 'Services' },
  ])('finds no violation under $title', async ({ title, itemName }) => {
    await openSection(page, title);
    if (itemName) {
      await page
        .getByRole('button', { name: itemName, expanded: false })
        .click();
    }

    expect(await listAxeViolations(page)).toEqual([]);
  });

  test("finds no violation on a service's page in dark mode", async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.getByRole('link', { name: 'Domicile certificate' }).click();
    await page.getByRole('button', { name: 'Export version 1' }).waitFor();

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
