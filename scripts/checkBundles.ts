import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { run } from './lib/run';

const NEVER_SHIPPED = /^\/?(dev|test|e2e|scripts)\//;

/** Reads the source maps that `npm run export:phones` wrote. */
run(async () => {
  for (const platform of ['ios', 'android']) {
    const folder = join('dist/_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name): string[] => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);

    if (!sources.includes('/src/AppRoot.tsx'))
      throw new Error(`The ${platform} source map does not list the app.`);
    const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or scripts/`);
  }
});
