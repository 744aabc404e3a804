import { FREE, isNumeral, parseCost, symbolsOf, type Cost } from './cost';

export function addCosts(first: Cost, second: Cost): Cost {
  if (second.text === FREE.text) return first;
  return buildCost(numeralOf(first) + numeralOf(second), [
    ...lettersOf(first),
    ...lettersOf(second),
  ]);
}

/** Generic mana comes off the generic part, and a coloured symbol off a symbol like it. */
export function reduceCost(cost: Cost, reduction: Cost): Cost {
  const letters = lettersOf(cost);
  for (const symbol of lettersOf(reduction)) {
    if (letters.includes(symbol)) letters.splice(letters.indexOf(symbol), 1);
  }
  return buildCost(Math.max(0, numeralOf(cost) - numeralOf(reduction)), letters);
}

export function withoutGeneric(cost: Cost): Cost {
  return buildCost(0, lettersOf(cost));
}

function numeralOf(cost: Cost): number {
  return Number(symbolsOf(cost.text).find(isNumeral) ?? 0);
}

function lettersOf(cost: Cost): string[] {
  return symbolsOf(cost.text).filter((symbol) => !isNumeral(symbol));
}

/** Cards print X first, then the numeral, then the rest. */
function buildCost(numeral: number, letters: string[]): Cost {
  const symbols = [
    ...letters.filter((symbol) => symbol === 'X'),
    ...(numeral > 0 ? [numeral] : []),
    ...letters.filter((symbol) => symbol !== 'X'),
  ];
  return symbols.length > 0 ? parseCost(symbols.map((symbol) => `{${symbol}}`).join('')) : FREE;
}
