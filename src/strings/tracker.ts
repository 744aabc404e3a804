import type { Kind } from '@/domain/cards/card';
import type { Source } from '@/domain/mana/sources';

import { kindNames } from './cards';
import { plural } from './format';
import { sourceName } from './mana';

export const trackerStrings = {
  environment: (name: string): string => `Environment, ${name}`,
  turn: (number: number): string => `Turn ${number}`,
  turnHint: 'Opens the session history',
  settings: 'Settings',

  counter: (source: Source, count: number): string => `${sourceName(source)}, ${count}`,
  counterHint: 'Adds one',
  removeOne: (source: Source): string => `Remove one ${sourceName(source)}`,

  undo: 'Undo',
  clear: 'Clear',
  duals: 'Duals',
  nextTurn: 'Next Turn',

  dualsTitle: 'Dual lands',
  dualsHelp:
    'Pick the pairs they have in play. A dual land pays for either of its colours, so the list is shorter than with Flexible.',
  done: 'Done',

  layout: 'Layout',
  list: 'List',
  grid: 'Grid',
  tally: (kind: Kind, castable: number, possible: number): string =>
    `${kindNames[kind]}, ${castable} castable, ${possible} also possible`,
  tallyHint: 'Scrolls to this section',

  begin: 'Tap in open mana to begin.',
  beginHelp:
    'Count your opponent’s untapped lands.\nTreasures go under Flexible, the last counter.\nPress Next Turn once a round.',
  showFree: 'Tapped out? See what needs no mana',
  hideFree: 'Hide what needs no mana',
  nothingCastable: 'Nothing castable with this mana.',
  nothingCastableHelp: 'Cards already on the table can still have abilities.',
  previewSoFar: (count: number): string =>
    `Preview: ${plural(count, 'card')} so far, and there may be more.`,
  emptyPreview: 'No instants have been previewed yet.',
  emptySetHelp: 'Holdup looks for new cards each day that you open it online.',
  emptySet: 'No instant-speed cards were found in this set.',
  chooseAnother: 'Choose another set',
};
