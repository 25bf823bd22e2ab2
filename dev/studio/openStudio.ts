import type { Page } from 'playwright-core';
import { PORTS } from '../emulators/ports';
import { getFunctionUrl } from '../emulators/settings';
import { TEST_PASSWORD, getLogin } from '../seed/logins';

export const STUDIO_URL = `${getFunctionUrl(PORTS, 'web')}/studio`;
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Opens Studio and submits the sign-in form as the test login `uid`. */
export async function signInToStudio(page: Page, uid: string): Promise<void> {
  await page.goto(STUDIO_URL);
  await page.getByLabel('E-mail address').fill(getLogin(uid).email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByLabel('Password').press('Enter');
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Follows a link of the sidebar or of the editor's tabs, and waits for its page to load. */
export async function openSection(page: Page, name: string): Promise<void> {
  const link = page.getByRole('navigation').getByRole('link', { name });
  await link.click();
  await link.and(page.locator('[aria-current]')).waitFor();
  await page
    .getByRole('status', { name: 'Loading' })
    .first()
    .waitFor({ state: 'detached' });
}

export function waitForSave(page: Page): Promise<void> {
  return page.getByRole('status').getByText('Saved', { exact: true }).waitFor();
}
