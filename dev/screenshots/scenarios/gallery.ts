export const scenarios = [
  {
    name: 'gallery',
    async run({ open, capture, page }) {
      for (const k of 'services applications profile empty detail form result review sheet search dialog toast'.split(
        ' ',
      )) {
        await open({ variant: 'citizen', login: k });
        await page.getByRole('button').first().waitFor();
        if (k == 'toast')
          await page.getByRole('button', { name: 'Go' }).click();
        await capture('g-' + k);
      }
    },
  },
];
