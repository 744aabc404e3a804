import type { Card } from '@/domain/cards/card';
import { inListOrder } from '@/domain/cards/order';
import { findThreats } from '@/domain/threats/sections';
import { instant, pool } from '~/test/support/builders';

const KILL = 'Destroy target creature.';
const removal = (name: string, cost: string, rarity = 'common') =>
  instant(cost, KILL, { name, rarity });

function removalSection(cards: Card[], mana = 'B B B B') {
  return findThreats(inListOrder(cards), pool(mana))[0];
}

function rowNames(cards: Card[]) {
  return removalSection(cards).castable.map(({ card }) => card.name);
}

it('gives the sections in priority order', () => {
  expect(findThreats([], pool('U')).map(({ kind }) => kind)).toEqual([
    'removal',
    'counterspell',
    'trick',
    'protection',
    'flashThreat',
    'other',
  ]);
});

describe('within a section', () => {
  it('puts a higher mana value first', () => {
    expect(rowNames([removal('Cheap', '{B}', 'mythic'), removal('Dear', '{2}{B}')])).toEqual([
      'Dear',
      'Cheap',
    ]);
  });

  it('then a higher rarity', () => {
    const cards = ['common', 'mythic', 'rare', 'special', 'uncommon'].map((rarity) =>
      removal(rarity, '{B}', rarity),
    );
    expect(rowNames(cards)).toEqual(['special', 'mythic', 'rare', 'uncommon', 'common']);
  });

  it('then the name, accents aside', () => {
    expect(rowNames([removal('Fell', '{B}'), removal('Éclat', '{B}')])).toEqual(['Éclat', 'Fell']);
  });

  it('goes by the mana value of the way shown', () => {
    const spree = instant('{B}', `Spree\n+ {3} — ${KILL}`, { name: 'Modal' });
    expect(rowNames([removal('Dear', '{2}{B}'), spree])).toEqual(['Modal', 'Dear']);
  });
});

it('shows the dearest mode that is affordable', () => {
  const tiered = instant(
    '{B}',
    `Tiered\n• A — {0} — ${KILL}\n• B — {2} — ${KILL}\n• C — {5} — ${KILL}`,
  );
  expect(removalSection([tiered]).castable.map(({ way }) => way.cost.text)).toEqual(['{2}{B}']);
});

it('does not repeat a castable card under its own section’s "Also possible"', () => {
  expect(removalSection([instant('{2}{B}', `Convoke\n${KILL}`)]).alsoPossible).toEqual([]);
});
