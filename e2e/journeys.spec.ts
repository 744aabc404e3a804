import { expect, test } from '@playwright/test';

import { addMana, button, choose, counter, pressDevKey, tap } from '~/scripts/lib/player';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tap(page, 'I understand');
});

test('a draft goes on after a restart with no connection', async ({ page }) => {
  await tap(page, 'Environment, Standard', /^Emberfall Crossing/);
  await addMana(page, 'Red');
  await pressDevKey(page, 'offline');
  await page.reload();
  await expect(button(page, /^First Fire/)).toBeVisible();
});

test('the counters stay put when results and a hint appear', async ({ page }) => {
  const before = await counter(page, 'Blue').boundingBox();
  await addMana(page, 'Blue', 'Blue');
  await tap(page, 'Next Turn', 'Next Turn', 'Next Turn');
  await button(page, /^Could cast/).waitFor();
  expect(await counter(page, 'Blue').boundingBox()).toEqual(before);
});

test('the results keep their place under another screen', async ({ page }) => {
  await addMana(page, 'Flexible', 'Flexible', 'Flexible');
  await tap(page, /^Protection, \d+ castable/);
  await page.getByRole('heading', { name: /^Protection/ }).hover();
  await tap(page, 'Settings', 'Back');
  await expect(page.getByRole('heading', { name: /^Protection/ })).toBeInViewport();
});

test('the tally scrolls to its section', async ({ page }) => {
  await addMana(page, 'Flexible', 'Flexible', 'Flexible');
  await tap(page, /^Protection, \d+ castable/);
  await expect(page.getByRole('heading', { name: /^Protection/ })).toBeInViewport();
});

test('the grid swaps a text tile for its picture', async ({ page }) => {
  await addMana(page, 'Red');
  await choose(page, 'Grid');
  await expect(button(page, /^Boiling Point/)).toContainText('Deals 1 damage');
  await expect(button(page, /^Cinder Snap/)).toHaveText('');
});

test('Restore removes the banner after a reinstall', async ({ page }) => {
  await tap(page, 'Remove Ads');
  await button(page, 'Remove Ads').waitFor({ state: 'detached' });
  await tap(page, 'Dev panel', 'reinstall the app', 'I understand', 'Settings', 'Restore');
  await expect(page.getByText('Restored Remove Ads.')).toBeVisible();
});

test.describe('Card Detail', () => {
  test.beforeEach(async ({ page }) => {
    await addMana(page, 'Red');
    await tap(page, /^Cinder Snap/);
    await button(page, 'Close').hover();
  });

  test('closes by its backdrop', async ({ page }) => {
    await page.mouse.click(195, 20);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('closes by a swipe down', async ({ page }) => {
    const title = (await page.getByRole('heading', { name: 'Cinder Snap' }).boundingBox())!;
    await page.mouse.move(195, title.y - 18);
    await page.mouse.down();
    await page.mouse.move(195, 830, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
