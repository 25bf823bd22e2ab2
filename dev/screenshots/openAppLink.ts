import { PREVIEW_URL } from '../preview/startPreview';
import type { ScenarioContext } from './scenario';

/** Starts the citizen variant from an `arzi://` link to `linkPath`. */
export async function openAppLink(
  { page, language }: ScenarioContext,
  linkPath: string,
  login = 'citizen',
): Promise<void> {
  const query = new URLSearchParams({
    login,
    language,
    tenant: 'mh',
    link: `arzi://${linkPath}`,
  });
  await page.goto(`${PREVIEW_URL}?${query}`);
}
