import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { chromiumOptions } from './lib/chromium';
import { run } from './lib/run';

/** Each picture is `icon.svg` under a few style rules. */
const PICTURES = [
  { name: 'icon', size: 1024, css: '' },
  // Android masks an adaptive icon, and promises to keep only a circle in the middle.
  {
    name: 'adaptive-icon',
    size: 1024,
    css: '#ground { display: none } #cards { transform: scale(0.66); transform-origin: center }',
  },
  { name: 'logo', size: 512, css: '#ground { rx: 232px }' },
];

run(async () => {
  const svg = readFileSync('src/assets/icon.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions);
  for (const { name, size, css } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
