import { isTwoOrColour, type Cost } from './cost';
import { totalMana, type ManaPool } from './pool';
import { makes, MANA_TYPES, SOURCES, typesIn, type ManaType, type Source } from './sources';

/** One source, tapped for one type of mana. */
export type Tap = { source: Source; type: ManaType };

const TAPS_FOR = Object.fromEntries(
  MANA_TYPES.map((type) => [
    type,
    SOURCES.filter((source) => makes(source, type)).map((source) => ({ source, type })),
  ]),
) as Record<ManaType, Tap[]>;

export function canPay(cost: Cost, pool: ManaPool): boolean {
  return findPayment(cost, pool) !== null;
}

/** `canPay` for one pool and many cards. Most cards share a cost, so each is worked out once. */
export function affordableWith(pool: ManaPool): (cost: Cost) => boolean {
  const answers = new Map<string, boolean>();
  return (cost) => {
    let answer = answers.get(cost.text);
    if (answer === undefined) {
      answer = canPay(cost, pool);
      answers.set(cost.text, answer);
    }
    return answer;
  };
}

/**
 * The sources that pay a cost's coloured symbols and leave enough for its generic part, or null.
 * X is 0 and a Phyrexian symbol is paid with life, so neither needs a source.
 */
export function findPayment(cost: Cost, pool: ManaPool): Tap[] | null {
  const symbols = symbolsNeedingSource(cost);
  return assign(symbols, pool, totalMana(pool) - cost.generic - symbols.length, []);
}

/** As `findPayment`, with Flexible paying only generic mana: the colours are really on the table. */
export function findColouredPayment(cost: Cost, pool: ManaPool): Tap[] | null {
  // The generic part may go below zero: Flexible that is left over can still pay for a {2/W}.
  return findPayment({ ...cost, generic: cost.generic - pool.flex }, { ...pool, flex: 0 });
}

export function symbolsNeedingSource(cost: Cost): string[] {
  const symbols: string[] = [];
  for (const type of MANA_TYPES) {
    for (let count = 0; count < cost[type]; count += 1) symbols.push(type);
  }
  return [...symbols, ...cost.hybrid];
}

/** Tries every source for the first symbol, since the obvious one may be needed for a later one. */
function assign(symbols: string[], pool: ManaPool, spare: number, taps: Tap[]): Tap[] | null {
  if (spare < 0) return null;
  if (symbols.length === 0) return taps;

  const [symbol, ...rest] = symbols;
  for (const type of typesIn(symbol)) {
    for (const tap of TAPS_FOR[type]) {
      const alreadyTapped = taps.filter(({ source }) => source === tap.source).length;
      if (alreadyTapped === pool[tap.source]) continue;
      const payment = assign(rest, pool, spare, [...taps, tap]);
      if (payment) return payment;
    }
  }
  // Without its colour, {2/W} takes one more mana than was set aside for it.
  return isTwoOrColour(symbol) ? assign(rest, pool, spare - 1, taps) : null;
}
