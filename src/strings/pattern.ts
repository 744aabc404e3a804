import type { PatternHint } from '@/domain/session/pattern';

import { listOf } from './format';

/** In letters, on the banner's one line. */
const ROOM_FOR_NAMES = 28;

export const patternStrings = {
  sentence: ({ costSignature, hits, window }: PatternHint): string =>
    `Could cast ${costSignature} on ${hits} of the last ${window} turns.`,
  cards({ cards }: PatternHint): string {
    const firstTwo = [...cards].slice(0, 2).map(({ name }) => name);
    const names = firstTwo.join('').length > ROOM_FOR_NAMES ? firstTwo.slice(0, 1) : firstTwo;
    const others = cards.size - names.length;
    return listOf(others > 0 ? [...names, `${others} more`] : names);
  },
  bannerHint: 'Lists the cards they could be holding',

  title: 'Held up',
  help: 'They had the mana for each of these cards on at least three of those turns.',
  none: 'No pattern yet.',
  noneHelp: 'A hint appears when the same mana is open on three of the last four turns.',
};
