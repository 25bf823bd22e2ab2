import { PORTS } from '../emulators/ports';
import type { ScenarioContext } from './scenario';

/** Finds controls by translation key, on the topmost screen. */
export function createScreenDriver({ page, t, capture }: ScenarioContext) {
  const getButton = (key: string, values?: Record<string, unknown>) =>
    page.getByRole('button', { name: t(key, values), exact: true }).last();
  const getText = (key: string) =>
    page.getByText(t(key), { exact: true }).last();

  return {
    getButton,
    getText,
    press: (key: string, values?: Record<string, unknown>) =>
      getButton(key, values).click(),
    fill: (key: string, text: string) =>
      page.getByLabel(t(key), { exact: true }).last().fill(text),
    openTab: (name: string) =>
      page.getByRole('tab', { name: t(`common:tabs.${name}`) }).click(),
    waitForText: (key: string) => getText(key).waitFor(),
    async captureOnText(key: string, name: string) {
      await getText(key).waitFor();
      await capture(name);
    },
    /** Leaves Firestore's requests unanswered, so that a loading state stays. */
    stallFirestore: () =>
      page.route(
        url => url.port === String(PORTS.firestore),
        () => {},
      ),
    /** Runs `openPdf`, then waits until Chromium's viewer has laid out the pages. */
    async waitForPdf(openPdf: () => Promise<void>) {
      const [frame] = await Promise.all([
        page.waitForEvent('framenavigated', candidate =>
          Boolean(
            candidate.parentFrame()?.url().startsWith('chrome-extension:'),
          ),
        ),
        openPdf(),
      ]);
      await frame.locator('#sizer').waitFor();
    },
  };
}
