import { isManaType, type ManaType } from './sources';

export type Cost = Record<ManaType, number> & {
  /** As printed, such as `{1}{U}`. */
  text: string;
  manaValue: number;
  generic: number;
  /** Symbols such as `G/U` and `2/W`. */
  hybrid: string[];
  /** Symbols such as `B/P` and `G/U/P`. */
  phyrexian: string[];
  hasX: boolean;
};

const KNOWN_SYMBOL = /\{(?:\d+|X|S|(?:[WUBRGC2]\/)?[WUBRGC](?:\/P)?)\}/;
const KNOWN_COST = new RegExp(`^(?:${KNOWN_SYMBOL.source})*$`);
const COST_IN_TEXT = new RegExp(`(?:${KNOWN_SYMBOL.source})+`);

export function isKnownCost(text: string): boolean {
  return KNOWN_COST.test(text);
}

/** `{1}{G/U}` gives `1` and `G/U`. */
export function symbolsOf(text: string): string[] {
  return text.match(/[^{}]+/g) ?? [];
}

export function isNumeral(symbol: string): boolean {
  return /^\d+$/.test(symbol);
}

/** A hybrid symbol such as `2/W`: one mana of its colour, or any two. */
export function isTwoOrColour(symbol: string): boolean {
  return symbol.startsWith('2/');
}

/** Takes text that `isKnownCost` accepts. */
export function parseCost(text: string): Cost {
  const cost: Cost = {
    W: 0,
    U: 0,
    B: 0,
    R: 0,
    G: 0,
    C: 0,
    text,
    manaValue: 0,
    generic: 0,
    hybrid: [],
    phyrexian: [],
    hasX: false,
  };
  for (const symbol of symbolsOf(text)) {
    cost.manaValue += manaValueOf(symbol);
    if (symbol === 'X') cost.hasX = true;
    else if (isManaType(symbol)) cost[symbol] += 1;
    else if (symbol.endsWith('/P')) cost.phyrexian.push(symbol);
    else if (symbol.includes('/')) cost.hybrid.push(symbol);
    // A numeral, or snow: the counters cannot tell a snow land from any other.
    else cost.generic += manaValueOf(symbol);
  }
  return cost;
}

function manaValueOf(symbol: string): number {
  if (symbol === 'X') return 0;
  if (isNumeral(symbol)) return Number(symbol);
  return isTwoOrColour(symbol) ? 2 : 1;
}

/** The first mana cost named in a piece of rules text. */
export function costNamedIn(text: string): Cost | null {
  const match = COST_IN_TEXT.exec(text);
  return match && parseCost(match[0]);
}

export const FREE = parseCost('{0}');
