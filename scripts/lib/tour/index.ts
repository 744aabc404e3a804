import type { Page } from '@playwright/test';

import { environments, firstLaunch } from './cardData';
import { tracker, turns } from './game';
import { settings } from './settings';
import { trouble } from './trouble';

export type Visit = (name: string) => Promise<void>;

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
