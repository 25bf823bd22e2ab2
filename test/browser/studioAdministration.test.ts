import { remoteCommands } from '../../dev/commands/remoteCommands';
import { getLogin } from '../../dev/seed/logins';
import {
  STUDIO_URL,
  openSection,
  pressButton,
  signInToStudio,
} from '../../dev/studio/openStudio';
import { listAxeViolations } from '../support/listAxeViolations';
import { getInput, setUpStudio } from './studioSupport';

const openPage = setUpStudio();
let page;

beforeAll(async () => {
  page = await openPage('mh-tenantAdmin');
});

async function saveDialog() {
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('an account without a role gains one department, and sees no other', async () => {
  const newcomer = await openPage();
  await signInToStudio(newcomer, 'citizen2');
  await newcomer
    .getByRole('heading', { name: 'This account has no Studio role' })
    .waitFor();

  await openSection(page, 'Staff');
  await pressButton(page, 'Add person');
  await page.getByLabel('E-mail address or mobile number').fill('90000 00002');
  await getInput(page, 'Role 1').selectOption('Service designer');
  await getInput(page, 'Department').selectOption('Forest Department');
  await saveDialog();
  await pressButton(newcomer, 'Check again');
  await newcomer.getByRole('table').waitFor();

  expect(await newcomer.getByRole('link').allTextContents()).toEqual([
    'Services',
    'National park entry',
  ]);
  await newcomer.close();
});

test('a designer signs in with a code by SMS', async () => {
  const designerPage = await openPage();
  const { mobile } = getLogin('mh-designer');
  await designerPage.goto(STUDIO_URL);
  await pressButton(designerPage, 'Sign in with a code by SMS');
  await designerPage.getByLabel('Mobile number').fill(mobile);
  await pressButton(designerPage, 'Send code');
  await designerPage.getByLabel('Code').waitFor();
  const [message] = await remoteCommands.listMessages({ recipient: mobile });

  await designerPage.getByLabel('Code').fill(message.text.match(/\d{6}/)[0]);
  await pressButton(designerPage, 'Verify');

  expect(await designerPage.getByRole('navigation').textContent()).toBe(
    'Services',
  );
  await designerPage.close();
});

test('an office is added with a slug from its name', async () => {
  await openSection(page, 'Offices');
  await pressButton(page, 'Add office');
  await getInput(page, 'Name').fill('Pune City');
  await getInput(page, 'Name in Marathi').fill('पुणे शहर');
  await saveDialog();

  expect(
    (await remoteCommands.readDocument('offices/mh-pune-city')).name,
  ).toEqual({ en: 'Pune City', mr: 'पुणे शहर' });
});

test('a language is added to the tenant', async () => {
  await openSection(page, 'Government');
  await pressButton(page, 'Edit');
  await page.getByRole('checkbox', { name: 'Tamil' }).check();
  await saveDialog();

  expect((await remoteCommands.readDocument('tenants/mh')).languages).toEqual([
    'mr',
    'hi',
    'en',
    'ta',
  ]);
});

test('a failed job is retried', async () => {
  const createdAt = new Date().toISOString();
  await remoteCommands.mergeDocument('jobs/failed', {
    formatVersion: 1,
    id: 'failed',
    type: 'pushToLocker',
    tenantId: 'mh',
    payload: {},
    status: 'failed',
    attempts: 8,
    lastError: 'status 503',
    nextAttemptAt: createdAt,
    createdAt,
  });
  await openSection(page, 'Failed jobs');

  await pressButton(page, 'Retry');
  await page.getByText('Nothing has failed').waitFor();

  expect((await remoteCommands.readDocument('jobs/failed')).status).toBe(
    'pending',
  );
});

describe('axe-core', () => {
  test.each([
    'Government',
    'Departments',
    'Offices',
    'Roles',
    'Staff',
    'Payment gateways',
    'Web services',
    'Failed jobs',
  ])('finds no violation under %s', async title => {
    await openSection(page, title);

    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('finds no violation in a dialog that shows errors', async () => {
    await openSection(page, 'Departments');
    await pressButton(page, 'Add department');
    await pressButton(page, 'Save');

    expect(await listAxeViolations(page)).toEqual([]);
    await pressButton(page, 'Cancel');
  });

  test('finds no violation on the sign-in page', async () => {
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Sign in');

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
