import type { Page } from 'playwright-core';

export interface DisplayVariant {
  /** Appended to the file name. */
  suffix: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  isTextLarge: boolean;
}

export const DEFAULT_DISPLAY: DisplayVariant = {
  suffix: '',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  isTextLarge: false,
};

export const ALL_DISPLAYS: DisplayVariant[] = [
  DEFAULT_DISPLAY,
  { ...DEFAULT_DISPLAY, suffix: '.dark', colorScheme: 'dark' },
  {
    ...DEFAULT_DISPLAY,
    suffix: '.narrow',
    viewport: { width: 320, height: 640 },
  },
  { ...DEFAULT_DISPLAY, suffix: '.large-text', isTextLarge: true },
];

export async function applyDisplay(
  page: Page,
  { colorScheme, viewport, isTextLarge }: DisplayVariant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  // preview.css scales text under this class.
  await page.evaluate(
    isEnabled => document.body.classList.toggle('large-text', isEnabled),
    isTextLarge,
  );
}
