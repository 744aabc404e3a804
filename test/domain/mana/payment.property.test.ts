import { array, assert, constantFrom, property } from 'fast-check';

import { canPay } from '@/domain/mana/payment';
import { SOURCES } from '@/domain/mana/sources';
import { cost, pool } from '~/test/support/builders';

const SYMBOLS = 'W U B R G C 1 2 X S W/U U/B B/R R/G G/W G/U C/W 2/W 2/U 2/G B/P G/U/P'.split(' ');
const ANY = 'any';

/** Each way to pay a symbol, as the mana that it takes. */
function optionsFor(symbol: string): string[][] {
  if (symbol === 'X' || symbol.endsWith('/P')) return [[]];
  if (symbol === 'S') return [[ANY]];
  return symbol.split('/').map((half) => (Number(half) ? Array(Number(half)).fill(ANY) : [half]));
}

function everyReading(symbols: string[]): string[][] {
  if (symbols.length === 0) return [[]];
  return optionsFor(symbols[0]).flatMap((option) =>
    everyReading(symbols.slice(1)).map((rest) => [...option, ...rest]),
  );
}

/** Tries every land for every mana. */
function landsCover([mana, ...rest]: string[], lands: string[]): boolean {
  if (!mana) return true;
  return lands.some(
    (land, tapped) =>
      (mana === ANY || land === 'flex' || land.includes(mana)) &&
      landsCover(
        rest,
        lands.filter((_, index) => index !== tapped),
      ),
  );
}

it('agrees with a brute-force search', () => {
  const costs = array(constantFrom(...SYMBOLS), { maxLength: 5 });
  const pools = array(constantFrom(...SOURCES), { maxLength: 6 });

  assert(
    property(costs, pools, (symbols, lands) => {
      const text = symbols.map((symbol) => `{${symbol}}`).join('');
      const expected = everyReading(symbols).some((mana) => landsCover(mana, lands));
      expect(canPay(cost(text), pool(lands.join(' ')))).toBe(expected);
    }),
    { seed: 2027, numRuns: 10_000 },
  );
});
