import { isNumeral } from '@/domain/mana/cost';

const GLYPHS: Partial<Record<string, string>> = {
  W: '\ue600',
  U: '\ue601',
  B: '\ue602',
  R: '\ue603',
  G: '\ue604',
  C: '\ue904',
  X: '\ue615',
  S: '\ue619',
  T: '\ue61a',
  Q: '\ue61b',
  E: '\ue907',
  P: '\uea32',
  H: '\ue618',
};

/** The Mana font has 0 to 15 in one run, and 16 to 20 in another. */
const ZERO = 0xe605;
const SIXTEEN = 0xe62a;

/** The Mana font's character for a symbol, or for one half of a hybrid. */
export function glyphFor(symbol: string): string | undefined {
  if (symbol.endsWith('/P')) return GLYPHS.H;
  if (!isNumeral(symbol)) return GLYPHS[symbol];
  const number = Number(symbol);
  if (number > 20) return undefined;
  return String.fromCharCode(number < 16 ? ZERO + number : SIXTEEN + number - 16);
}
