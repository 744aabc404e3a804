import { isNumeral, isTwoOrColour, symbolsOf } from '@/domain/mana/cost';
import { openSources, type ManaPool } from '@/domain/mana/pool';
import { typesIn, type Counter, type Source } from '@/domain/mana/sources';

import { inWords, listOf } from './format';

const COUNTER_NAMES: Record<Counter, string> = {
  W: 'White',
  U: 'Blue',
  B: 'Black',
  R: 'Red',
  G: 'Green',
  C: 'Colourless',
  flex: 'Flexible',
};

const OTHER_SYMBOLS: Partial<Record<string, string>> = {
  T: 'tap',
  Q: 'untap',
  S: 'snow',
  E: 'energy',
  P: 'pawprint',
};

/** "Blue", or "White-Blue" for a dual land. */
export function sourceName(source: Source): string {
  if (source === 'flex') return COUNTER_NAMES.flex;
  return typesIn(source)
    .map((type) => COUNTER_NAMES[type])
    .join('-');
}

/** What pays one symbol: "blue", "green or blue". */
export function symbolName(symbol: string): string {
  const options = typesIn(symbol).map((type) => COUNTER_NAMES[type].toLowerCase());
  if (isTwoOrColour(symbol)) options.push('any two');
  if (symbol.endsWith('/P')) options.push('two life');
  return options.join(' or ') || (OTHER_SYMBOLS[symbol] ?? symbol);
}

/** `{1}{U}{U}` gives "one generic and two blue". */
export function speakCost(text: string): string {
  const symbols = symbolsOf(text);
  const spoken = [...new Set(symbols)].map((symbol) => {
    const count = symbols.filter((other) => other === symbol).length;
    if (isNumeral(symbol)) return symbol === '0' ? 'no mana' : `${inWords(Number(symbol))} generic`;
    if (typesIn(symbol).length === 0 && count === 1) return symbolName(symbol);
    return `${inWords(count)} ${symbolName(symbol)}`;
  });
  return listOf(spoken);
}

export function speakSymbolsIn(text: string): string {
  return text.replace(/(\{[^}]+\})+/g, speakCost);
}

export function speakPool(pool: ManaPool): string {
  return listOf(openSources(pool).map((source) => `${pool[source]} ${sourceName(source)}`));
}
