import type { Page } from '@playwright/test';

import { addMana, choose, closeSheet, tap } from '../player';
import type { Visit } from './index';

export async function tracker(page: Page, visit: Visit): Promise<void> {
  await visit('tracker-empty');
  await tap(page, /^Tapped out/);
  await visit('tracker-tapped-out');
  await tap(page, /^Hide what/);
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

export async function turns(page: Page, visit: Visit): Promise<void> {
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
