import type { Locator, Page } from '@playwright/test';

// What a player does in the browser, shared by the journeys, the screenshots and the benchmark.

/** A row or tile speaks its kind and rarity. */
export const ANY_CARD =
  /, (Removal|Counterspell|Combat Trick|Protection|Flash Threat|Other), [a-z]+/;

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

export function counter(page: Page, name: string): Locator {
  return button(page, new RegExp(`^${name}, \\d+$`));
}

export async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).click();
}

export async function addMana(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await counter(page, name).click();
}

export async function choose(page: Page, option: string): Promise<void> {
  await page.getByRole('radio', { name: option }).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await tap(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Presses a key of the dev panel, even while the panel is hidden. */
export async function pressDevKey(page: Page, key: string): Promise<void> {
  const panel = page.getByTestId('dev-panel');
  await panel.getByLabel('Dev panel').dispatchEvent('click');
  await panel.getByText(key, { exact: true }).dispatchEvent('click');
  await panel.getByLabel('Dev panel').dispatchEvent('click');
}

/** Stores 500 turns, every other one with 20 of each colour, for the next launch to open. */
export async function storeLongGame(page: Page): Promise<void> {
  await page.evaluate(() => {
    const stored = JSON.parse(localStorage['holdup.session']);
    const [first] = stored.data.turns;
    const fullPool = { ...first.pool, W: 20, U: 20, B: 20, R: 20, G: 20, C: 20, flex: 20 };
    stored.data.turns = Array.from({ length: 500 }, (_, index) => ({
      ...first,
      turnNumber: index + 1,
      pool: index % 2 === 1 ? fullPool : first.pool,
    }));
    localStorage['holdup.session'] = JSON.stringify(stored);
  });
}
