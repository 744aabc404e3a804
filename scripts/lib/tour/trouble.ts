import type { Page } from '@playwright/test';

import { addMana, pressDevKey, storeLongGame, tap } from '../player';
import type { Visit } from './index';

export async function trouble(page: Page, visit: Visit): Promise<void> {
  await pressDevKey(page, 'no store');
  await tap(page, 'Back', /^Environment, /, /^Standard, /);
  await storeLongGame(page);
  await page.goto('/history');
  await visit('history-500-turns');
  await tap(page, 'End Session', 'End and start afresh');
  await page.goto('/pattern');
  await visit('held-up-empty');
  await tap(page, 'Back', 'Settings');
  await visit('settings-no-store');
  await tap(page, 'Back');
  await pressDevKey(page, 'offline');
  await page.evaluate(() => {
    localStorage['holdup.cardIndex'] = localStorage['holdup.cardIndex'].replaceAll(
      '"name":"standard',
      '"name":"lost-',
    );
  });
  await page.evaluate(() => void Object.assign(Storage.prototype, { setItem: null }));
  await addMana(page, 'Green');
  await visit('tracker-not-saved');
  await page.goto('/');
  await page.getByText('needs downloading again').scrollIntoViewIfNeeded();
  await visit('tracker-cards-missing');

  await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: null }));
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  await visit('error');
}
