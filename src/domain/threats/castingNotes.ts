import type { Card, ExtraCost, Way } from '@/domain/cards/card';
import { symbolsOf, type Cost } from '@/domain/mana/cost';
import {
  canPay,
  findColouredPayment,
  findPayment,
  symbolsNeedingSource,
  type Tap,
} from '@/domain/mana/payment';
import type { ManaPool } from '@/domain/mana/pool';

/** What Card Detail says about a card and the mana now open. `strings/castingNotes` words each. */
export type CastingNote =
  | { about: 'shownWay'; way: Way; affordable: boolean; isPrintedCost: boolean }
  | { about: 'colours'; symbols: string[]; generic: number }
  | { about: 'cover'; taps: Tap[] }
  | { about: 'x'; highest: number }
  | { about: 'phyrexian'; symbols: string[]; leastLife: number }
  | { about: 'modes'; rule: 'spree' | 'tiered' | 'choice' }
  | { about: 'otherWay'; way: Way; affordable: boolean }
  | { about: 'extraCost'; extra: ExtraCost; affordable: boolean };

const LIFE_PER_SYMBOL = 2;

export function castingNotes(card: Card, shown: Way, pool: ManaPool): CastingNote[] {
  const notes: CastingNote[] = [
    {
      about: 'shownWay',
      way: shown,
      affordable: canPay(shown.cost, pool),
      isPrintedCost: shown.cost.text === card.manaCost,
    },
    ...paymentNotes(shown.cost, pool),
    ...modeNotes(card),
  ];
  for (const way of otherWays(card, shown)) {
    notes.push({ about: 'otherWay', way, affordable: canPay(way.cost, pool) });
  }
  for (const extra of card.extraCosts) {
    notes.push({ about: 'extraCost', extra, affordable: canPay(extra.total ?? shown.cost, pool) });
  }
  return notes;
}

function paymentNotes(cost: Cost, pool: ManaPool): CastingNote[] {
  const notes: CastingNote[] = [
    { about: 'colours', symbols: symbolsNeedingSource(cost), generic: cost.generic },
  ];
  const payment = findColouredPayment(cost, pool) ?? findPayment(cost, pool) ?? [];
  const taps = payment.filter(({ source, type }) => source !== type);
  if (taps.length > 0) notes.push({ about: 'cover', taps });
  if (cost.hasX) notes.push({ about: 'x', highest: highestX(cost, pool) });
  if (cost.phyrexian.length > 0) {
    notes.push({ about: 'phyrexian', symbols: cost.phyrexian, leastLife: leastLife(cost, pool) });
  }
  return notes;
}

function highestX(cost: Cost, pool: ManaPool): number {
  const manaPerX = symbolsOf(cost.text).filter((symbol) => symbol === 'X').length;
  let x = 0;
  while (canPay({ ...cost, generic: cost.generic + (x + 1) * manaPerX }, pool)) x += 1;
  return x;
}

/** Each Phyrexian symbol is tried both ways: with life, and with mana as a hybrid symbol is. */
function leastLife(cost: Cost, pool: ManaPool): number {
  const [symbol, ...phyrexian] = cost.phyrexian;
  if (!symbol) return 0;
  const byLife = LIFE_PER_SYMBOL + leastLife({ ...cost, phyrexian }, pool);
  const byMana = { ...cost, phyrexian, hybrid: [...cost.hybrid, symbol] };
  return canPay(byMana, pool) ? Math.min(byLife, leastLife(byMana, pool)) : byLife;
}

function modeNotes({ keywords, oracleText }: Card): CastingNote[] {
  if (keywords.includes('Spree')) return [{ about: 'modes', rule: 'spree' }];
  if (keywords.includes('Tiered')) return [{ about: 'modes', rule: 'tiered' }];
  return oracleText.includes('•') ? [{ about: 'modes', rule: 'choice' }] : [];
}

/** One for each other price. Ways that differ only in kind are the same spell. */
function otherWays({ ways }: Card, shown: Way): Way[] {
  const samePrice = (a: Way, b: Way): boolean =>
    a.cost.text === b.cost.text && a.condition === b.condition;
  return ways.filter(
    (way) => !samePrice(way, shown) && way === ways.find((first) => samePrice(first, way)),
  );
}
