import axe from 'axe-core';

/** Each violation on the Playwright `page`, as its rule id and the elements that break it. */
export async function listAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations.map(({ id, nodes }) => ({
    id,
    elements: nodes.map(node => node.html),
  }));
}
