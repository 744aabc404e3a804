import type { Page } from '@playwright/test';

import { addMana, button, pressDevKey, tap } from '../player';
import type { Visit } from './index';

export async function firstLaunch(page: Page, visit: Visit): Promise<void> {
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
  await pressDevKey(page, 'busy');
  await tap(page, 'Retry');
  await visit('first-launch-waiting');
  await pressDevKey(page, 'slow');
  await tap(page, 'Retry');
  await page.getByText(/\d+ of \d+ cards/).waitFor();
  await visit('first-launch-downloading');
  await pressDevKey(page, 'normal');
  await page.getByText('Cards are ready').waitFor();
  await visit('first-launch-ready');
  await tap(page, 'I understand');
}

export async function environments(page: Page, visit: Visit): Promise<void> {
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
  await pressDevKey(page, 'empty');
  await tap(page, /^Environment, /);
  await page.getByRole('textbox').hover();
  await page.mouse.wheel(0, 100);
  await tap(page, /Preview.*Not downloaded/);
  await page.getByText('No instants have been').scrollIntoViewIfNeeded();
  await visit('tracker-empty-preview');
}
