import type { PatternHint } from '@/domain/session/pattern';

import { listOf } from './format';

const NAMES_SHOWN = 2;

export const patternStrings = {
  sentence: ({ costSignature, hits, window }: PatternHint): string =>
    `Could cast ${costSignature} on ${hits} of the last ${window} turns.`,
  cards({ cards }: PatternHint): string {
    const names = cards.slice(0, NAMES_SHOWN).map(({ name }) => name);
    const others = cards.length - names.length;
    return listOf(others > 0 ? [...names, `${others} more`] : names);
  },
  bannerHint: 'Lists the cards they could be holding',

  title: 'Held up',
  help: 'They had the mana for each of these cards on at least three of those turns.',
  none: 'No pattern yet.',
  noneHelp: 'A hint appears when the same mana is open on three of the last four turns.',
};
