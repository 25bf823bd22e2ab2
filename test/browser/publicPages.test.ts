import { execFileSync } from 'node:child_process';
import { launchChromium } from '../../dev/screenshots/launchChromium';
import { createTestServer } from '../support/createTestServer';
import { listAxeViolations } from '../support/listAxeViolations';

const MARKUP = '<img src=x onerror=alert(1)><b>Bold</b>';
const server = createTestServer();
let baseUrl;
let browser;

beforeAll(async () => {
  [baseUrl, browser] = await Promise.all([
    server.serveRoutes(),
    launchChromium(),
    server.seedCatalogue(),
  ]);
  await server.mergeDocument('tenants/mh', { baseUrl });
});
afterAll(() => Promise.all([browser.close(), server.stop()]));

async function openPage(path, options = { javaScriptEnabled: false }) {
  const page = await browser.newPage({ locale: 'en-IN', ...options });
  const response = await page.goto(baseUrl + path);
  return { page, status: response.status() };
}

const readHeading = page =>
  page.getByRole('heading', { level: 1 }).textContent();

test('a visitor reaches a service by keyboard, without JavaScript', async () => {
  const { page } = await openPage('/mh');

  await page.getByRole('link', { name: 'Revenue Department' }).press('Enter');
  await page.waitForURL('**/mh/revenue?lang=en');
  await page.getByRole('link', { name: /Income certificate/ }).press('Enter');
  await page.waitForURL('**/mh/revenue/income?lang=en');

  expect(
    await page
      .getByRole('link', { name: 'Open in the Arzi app' })
      .getAttribute('href'),
  ).toBe('arzi://services/mh-income');
});

test("a page is shown in each of the tenant's languages", async () => {
  const { page } = await openPage('/mh/revenue/income?lang=mr');

  expect(await readHeading(page)).toBe(
    (await server.readDocument('services/mh-income')).name.mr,
  );
});

test("a service's QR code opens it in the app", async () => {
  const { page } = await openPage('/MH/Revenue/Income/');
  const image = await page.getByRole('img', { name: /QR code/ }).screenshot();

  expect(
    execFileSync('zbarimg', ['--quiet', '--raw', '--nodbus', 'png:-'], {
      input: image,
      encoding: 'utf8',
    }).trim(),
  ).toBe('arzi://services/mh-income');
});

test('a deactivated service leaves the list', async () => {
  await server.mergeDocument('services/mh-senior', { active: false });
  const { page } = await openPage('/mh/revenue');

  expect(await page.getByRole('link', { name: /Senior/ }).count()).toBe(0);
});

test('markup in a name stays text', async () => {
  await server.mergeDocument('services/mh-shop', { name: { en: MARKUP } });
  const { page } = await openPage('/mh/labour/shop');

  expect(await readHeading(page)).toBe(MARKUP);
});

test.each(['/zz', '/mh/unknown', '/mh/health/income', '/mh/a%2Fb/c'])(
  '%s is not found',
  async path => {
    expect((await openPage(path)).status).toBe(404);
  },
);

describe.each(['light', 'dark'])('in %s mode', colorScheme => {
  test.each([
    '/mh',
    '/mh/revenue',
    '/mh/revenue/income',
    '/mh/unknown',
    '/d/unknown',
  ])('axe-core finds no violation on %s', async path => {
    const { page } = await openPage(path, { colorScheme });

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
