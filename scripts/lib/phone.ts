import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { TYPE_SCALE } from '@/theme/type';

export const PHONE = { width: 390, height: 844 };

const FONT_SCALE = 'fontScale:1,height';

/** A page that shows the app alone, without the dev panel, at a system text size. */
export async function openPhone(
  browser: Browser,
  options: BrowserContextOptions,
  fontScale = 1,
): Promise<Page> {
  const page = await browser.newPage({ viewport: PHONE, ...options });
  const css = `[data-testid="dev-panel"] { display: none !important } ${enlargedText(fontScale)}`;
  await page.addInitScript((rules) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules);
    document.adoptedStyleSheets = [sheet];
  }, css);

  if (fontScale === 1) return page;

  // A browser has no text-size setting to report, so the one in the served bundle is changed.
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes(FONT_SCALE))
      throw new Error('The bundle no longer sets its text size as expected.');
    const body = bundle.replaceAll(FONT_SCALE, `fontScale:${fontScale},height`);
    await route.fulfill({ response, body });
  });
  return page;
}

function enlargedText(scale: number): string {
  const rules = Object.entries(TYPE_SCALE).map(
    ([name, { size, lineHeight }]) =>
      `.text-${name} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px }`,
  );
  return [...rules, `input { font-size: ${scale}rem !important }`].join('\n');
}
