import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';

import { chromiumOptions } from './lib/chromium';
import { openPhone } from './lib/phone';
import { run } from './lib/run';
import { serveExport } from './lib/serve';
import { tour } from './lib/tour';

run(async () => {
  const { values } = parseArgs({
    options: {
      size: { type: 'string', default: '390x844' },
      text: { type: 'string', default: '100' },
    },
  });
  const [width, height] = values.size.split('x').map(Number);
  const fontScale = parseInt(values.text, 10) / 100;
  if (!width || !height || !fontScale)
    throw new Error('Usage: npm run screenshots -- [--size 320x568] [--text 200]');

  const folder = `screenshots/${values.size}-text${values.text}`;
  const { address, close } = await serveExport('dev/dist');
  const browser = await chromium.launch(chromiumOptions);

  async function capture(colorScheme: 'light' | 'dark'): Promise<void> {
    const options = {
      baseURL: address,
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme,
    };
    const page = await openPhone(browser, options, fontScale);
    await tour(page, async (name) => {
      await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
    });
  }

  try {
    await Promise.all([capture('light'), capture('dark')]);
    console.log(`Saved in ${folder}`);
  } finally {
    await browser.close();
    close();
  }
});
