import { expect } from '@playwright/test';
import axe from 'axe-core';

async function switchColorScheme(page) {
  const heading = page.locator('h1').first();
  const initialColor = await heading.evaluate(element => getComputedStyle(element).color);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expect(heading).not.toHaveCSS('color', initialColor);
}

/** axe's own Playwright adapter compiles the library twice for each scan, which takes longer than the scan. */
async function loadAxe(page) {
  const isLoaded = await page.evaluate(() => 'axe' in window);
  if (!isLoaded) await page.evaluate(axe.source);
}

async function listViolations(page, options = {}) {
  await loadAxe(page);
  return page.evaluate(async runOptions => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], ...runOptions });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  }, options);
}

/** Once `landmark` is visible, runs every rule, then the contrast rule in the other colour scheme. */
export async function expectNoViolations(landmark) {
  const page = landmark.page();
  await landmark.first().scrollIntoViewIfNeeded();
  const violations = await listViolations(page);
  await switchColorScheme(page);
  violations.push(...(await listViolations(page, { runOnly: ['color-contrast'] })));
  expect.soft(violations, `violations beside ${landmark}`).toEqual([]);
}
