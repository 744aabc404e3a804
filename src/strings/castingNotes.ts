import type { ExtraCost, Way } from '@/domain/cards/card';
import type { Tap } from '@/domain/mana/payment';
import { isManaType } from '@/domain/mana/sources';
import type { CastingNote } from '@/domain/threats/castingNotes';

import { kindNames } from './cards';
import { countedList, listOf } from './format';
import { sourceName, symbolName } from './mana';

const MODE_RULES = {
  spree: 'Spree: at least one mode must be paid for, and more can be added.',
  tiered: 'Tiered: exactly one mode is paid for.',
  choice: 'They choose among its modes, so it can be more than one kind of threat.',
};

/** The note in words. Symbols stay in braces, for `RulesText` to draw. */
export function describeNote(note: CastingNote): string {
  switch (note.about) {
    case 'shownWay':
      return shownWay(note.way, note.affordable, note.isPrintedCost);
    case 'colours':
      return colours(note.symbols, note.generic);
    case 'cover':
      return cover(note.taps);
    case 'x':
      return `X is taken as 0. ${note.highest > 0 ? `This mana could make it ${note.highest}.` : 'This mana leaves nothing to raise it.'}`;
    case 'phyrexian':
      return phyrexian(note.symbols, note.leastLife);
    case 'modes':
      return MODE_RULES[note.rule];
    case 'otherWay':
      return otherWay(note.way, note.affordable);
    case 'extraCost':
      return extraCost(note.extra, note.affordable);
  }
}

function shownWay(
  { cost, condition, gist }: Way,
  affordable: boolean,
  isPrintedCost: boolean,
): string {
  // A sure way that costs more than is printed is a mode or an ability, so say which.
  const mode = isPrintedCost ? '' : ` ${gist}`;
  const caveat = condition ? ` ${condition}.` : mode;
  if (!affordable) return `The mana open now can’t pay ${cost.text}.${caveat}`;
  return `${condition ? 'Possible' : 'Castable'} now for ${cost.text}.${caveat}`;
}

function colours(symbols: string[], generic: number): string {
  if (symbols.length === 0)
    return generic > 0 ? 'Needs no particular colour.' : 'Needs no open mana.';
  const single = countedList(symbols.filter(isManaType).map(symbolName));
  const hybrids = [...new Set(symbols.filter((symbol) => !isManaType(symbol)))].map(
    (symbol) => `${symbolName(symbol)} for each {${symbol}}`,
  );
  const needs = listOf([single, ...hybrids].filter(Boolean));
  return generic > 0 ? `Needs ${needs}; the other mana can be anything.` : `Needs ${needs}.`;
}

function cover(taps: Tap[]): string {
  return [...new Set(taps.map(({ source }) => source))]
    .map((source) => {
      const covered = taps
        .filter((tap) => tap.source === source)
        .map(({ type }) => symbolName(type));
      const lands =
        covered.length > 1
          ? `${sourceName(source)} duals cover`
          : `A ${sourceName(source)} dual covers`;
      return `${source === 'flex' ? 'Flexible covers' : lands} ${countedList(covered)}.`;
    })
    .join(' ');
}

function phyrexian(symbols: string[], leastLife: number): string {
  const each = listOf([...new Set(symbols)].map((symbol) => `{${symbol}}`));
  const withThisMana = leastLife > 0 ? `at least ${leastLife} life` : 'no life';
  return `Each ${each} can be paid with 2 life. With this mana it takes ${withThisMana}.`;
}

function otherWay({ kind, cost, condition, gist }: Way, affordable: boolean): string {
  return `${kind === 'other' ? 'Another way' : kindNames[kind]} for ${cost.text}, ${verdict(affordable)}. ${condition ? `${condition}.` : gist}`;
}

function extraCost({ label, total }: ExtraCost, affordable: boolean): string {
  return total ? `${label}. That is ${total.text} in all, ${verdict(affordable)}.` : `${label}.`;
}

function verdict(affordable: boolean): string {
  return affordable ? 'which they can pay' : 'which they can’t pay';
}
