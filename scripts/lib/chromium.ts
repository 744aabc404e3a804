import type { LaunchOptions } from '@playwright/test';
import { execSync } from 'node:child_process';

/** The machine's own Chromium: `CHROMIUM` if that is set, else the one on the PATH. */
export const chromiumOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'],
};
