import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openPhone } from '~/scripts/lib/phone';
import { tour } from '~/scripts/lib/tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(page, async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}

test('no text runs off the side of a small phone at the largest size', async ({
  browser,
  baseURL,
}) => {
  const page = await openPhone(browser, { baseURL, viewport: { width: 320, height: 568 } }, 3.1);
  await tour(page, async (name) => {
    const cutOff = await page
      .locator('[class*="font-"]:visible')
      .evaluateAll((texts) =>
        texts
          .filter((text) => text.getBoundingClientRect().right > innerWidth)
          .map((text) => text.textContent),
      );
    expect.soft(cutOff, name).toEqual([]);
  });
});
