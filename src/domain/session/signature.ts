import { isTwoOrColour, symbolsOf, type Cost } from '@/domain/mana/cost';
import { COLOURS } from '@/domain/mana/sources';

/** A cost as a hint names it, such as `1UU` or `2(U/B)`. Null if holding it up would tell nothing. */
export function signatureOf(cost: Cost): string | null {
  const isColoured = singleColourSymbols(cost) > 0 || cost.hybrid.length > 0;
  // With these symbols, the mana value says nothing about the mana held.
  const isElastic = cost.phyrexian.length > 0 || cost.hybrid.some(isTwoOrColour);
  if (cost.manaValue < 2 || !isColoured || isElastic) return null;

  return symbolsOf(cost.text)
    .filter((symbol) => symbol !== 'X')
    .map((symbol) => (symbol.includes('/') ? `(${symbol})` : symbol))
    .join('');
}

export function singleColourSymbols(cost: Cost): number {
  return COLOURS.reduce((total, colour) => total + cost[colour], 0);
}
