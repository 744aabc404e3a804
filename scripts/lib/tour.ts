import type { Page } from '@playwright/test';

import { addMana, button, choose, closeSheet, pressDevKey, tap } from './player';

type Visit = (name: string) => Promise<void>;

/** Long enough for a sheet or a scroll to come to rest. */
const SETTLE_MS = 900;

/** Walks from a clean install through every screen and state, on whatever cards the build has. */
export async function tour(page: Page, visit: Visit): Promise<void> {
  for (const leg of [firstLaunch, tracker, turns, environments, settings, trouble]) {
    await leg(page, async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await visit(name);
    });
  }
}

async function firstLaunch(page: Page, visit: Visit): Promise<void> {
  await page.addInitScript(() => {
    localStorage['dev.switches'] ??= JSON.stringify({
      state: { downloads: 'offline' },
      version: 0,
    });
  });
  await page.goto('/');
  await page.getByText('Connect once').waitFor();
  await visit('first-launch-offline');
  await pressDevKey(page, 'failing');
  await page.getByText('Scryfall had a problem').waitFor();
  await visit('first-launch-failed');
  await pressDevKey(page, 'slow');
  await tap(page, 'Retry');
  await page.getByText(/\d+ of \d+ cards/).waitFor();
  await visit('first-launch-downloading');
  await pressDevKey(page, 'normal');
  await page.getByText('Cards are ready').waitFor();
  await visit('first-launch-ready');
  await tap(page, 'I understand');
}

async function tracker(page: Page, visit: Visit): Promise<void> {
  await visit('tracker-empty');
  await addMana(page, 'Colourless');
  await visit('tracker-one-colourless');
  await tap(page, 'Undo');
  await addMana(page, 'Blue', 'Blue', 'Black');
  await visit('tracker-list');
  await tap(page, /^Counterspell, \d+ castable/);
  await visit('tracker-counterspells');
  await tap(page, /, Counterspell, [a-z]+/);
  await visit('card-detail');
  await closeSheet(page);
  await tap(page, 'Duals');
  for (const name of ['White-Blue', 'Blue-Black'])
    await page.getByRole('checkbox', { name }).click();
  await visit('duals');
  await tap(page, 'Done');
  await choose(page, 'Grid');
  await tap(page, /^Removal, \d+ castable/);
  await visit('tracker-grid');
  await choose(page, 'List');
  await tap(page, 'Undo', 'Undo');
}

async function turns(page: Page, visit: Visit): Promise<void> {
  await tap(page, 'Turn 1');
  await visit('history-empty');
  await tap(page, 'Back', 'Next Turn', 'Next Turn', 'Clear', 'Next Turn');
  await addMana(page, 'Blue', 'Blue', 'Black');
  await tap(page, 'Next Turn');
  await visit('tracker-hint');
  await tap(page, /^Could cast/);
  await visit('held-up');
  await tap(page, 'Back', 'Turn 5');
  await visit('history');
  await tap(page, 'End Session');
  await visit('end-session');
  await tap(page, 'Keep playing', 'Back');
}

async function environments(page: Page, visit: Visit): Promise<void> {
  await tap(page, /^Environment, /);
  await visit('environments');
  await page.getByRole('textbox').fill('no such set');
  await visit('environments-no-match');
  await tap(page, 'Clear search');
  await pressDevKey(page, 'offline');
  await visit('environments-offline');
  await pressDevKey(page, 'failing');
  await page.mouse.wheel(0, 100);
  await tap(page, /^(?!.*Preview).*Not downloaded/);
  await visit('environments-failed');
  await pressDevKey(page, 'slow');
  await tap(page, 'Retry');
  await visit('environments-downloading');
  await pressDevKey(page, 'normal');
  await button(page, 'Next Turn').waitFor();
  await visit('tracker-draft');
  await tap(page, 'Clear');
  await addMana(page, 'Colourless');
  await visit('tracker-nothing-castable');
}

async function settings(page: Page, visit: Visit): Promise<void> {
  await tap(page, 'Settings');
  await visit('settings');
  await pressDevKey(page, 'failing');
  await pressDevKey(page, 'cancel');
  await tap(page, 'Update now', /^Remove Ads, /);
  await page.getByText('cancelled').waitFor();
  await visit('settings-failures');
  await pressDevKey(page, 'slow');
  await pressDevKey(page, 'succeed');
  await tap(page, 'Retry', /^Support, /);
  await page.getByText('Thank you').waitFor();
  await visit('settings-updating');
  await pressDevKey(page, 'normal');
  await page.getByText('up to date').scrollIntoViewIfNeeded();
  await visit('settings-updated');
  await page.getByText(/^Holdup \d/).scrollIntoViewIfNeeded();
  await visit('settings-about');
}

async function trouble(page: Page, visit: Visit): Promise<void> {
  await pressDevKey(page, 'offline');
  await page.evaluate(() => {
    localStorage['holdup.cardIndex'] = localStorage['holdup.cardIndex'].replace(
      '"name":"set-',
      '"name":"lost-',
    );
  });
  await page.goto('/');
  await page.getByText('needs downloading again').scrollIntoViewIfNeeded();
  await visit('tracker-cards-missing');

  await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: null }));
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  await visit('error');
}
