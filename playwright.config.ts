import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/lib/chromium';
import { PHONE } from './scripts/lib/phone';

const PORT = 8199;

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  timeout: 240_000,
  fullyParallel: true,
  webServer: { command: `tsx scripts/servePreview.ts ${PORT}`, url: `http://127.0.0.1:${PORT}` },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: PHONE,
    actionTimeout: 30_000,
    launchOptions: chromiumOptions,
  },
});
