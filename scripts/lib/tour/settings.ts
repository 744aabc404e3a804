import type { Page } from '@playwright/test';

import { pressDevKey, tap } from '../player';
import type { Visit } from './index';

export async function settings(page: Page, visit: Visit): Promise<void> {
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
