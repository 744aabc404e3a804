import { parseArgs } from 'node:util';

import { affordableWith } from '@/domain/mana/payment';

import { loadCards } from './lib/loadCards';
import { parsePool } from './lib/parsePool';
import { toJsonLines, toTextLines } from './lib/printCards';
import { run } from './lib/run';

const USAGE =
  'Usage: npm run -s cards -- <standard | set code | file.jsonl.gz> [--mana "W WU flex"] [--json]';

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { mana: { type: 'string' }, json: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const isAffordable =
    values.mana === undefined ? (): boolean => true : affordableWith(parsePool(values.mana));

  const { cards, skipped } = await loadCards(positionals[0]);
  console.error(`${cards.length} cards, ${skipped} records skipped`);
  const toLines = values.json ? toJsonLines : toTextLines;
  for (const line of toLines(cards, isAffordable)) console.log(line);
});
