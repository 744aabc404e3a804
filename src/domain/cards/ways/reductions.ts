import { acrossTheTable } from '@/domain/cards/acrossTheTable';
import { capitalise, sentencesMatching, type Keywords } from '@/domain/cards/text';
import { costNamedIn, FREE, type Cost } from '@/domain/mana/cost';
import { reduceCost, withoutGeneric } from '@/domain/mana/costArithmetic';

import { NO_GENERIC_KEYWORDS, NO_MANA_KEYWORDS } from './keywords';
import type { Play, Price } from './play';

const COSTS_LESS = {
  spell: /this spell costs [^.]*\} less to cast/i,
  ability: /this ability costs [^.]*\} less to activate/i,
};
const AMOUNT = /\S+ less\b/g;
const OPEN_ENDED = /\{X\} less|\bfor each\b/i;
const NEEDLESS_WORDS = /this (spell|ability) (?=costs)| to (cast|activate)\b/gi;

/** The play as it is, then at each lower cost that its text allows. */
export function withReductions(
  play: Play,
  subject: 'spell' | 'ability',
  keywords: Keywords = new Map(),
): Play[] {
  const prices = [
    statedReduction(play, COSTS_LESS[subject]),
    ...keywordReductions(keywords, NO_GENERIC_KEYWORDS, withoutGeneric(play.cost)),
    ...keywordReductions(keywords, NO_MANA_KEYWORDS, FREE),
  ];
  const cheaper = prices
    .filter(({ cost }) => cost.manaValue < play.cost.manaValue)
    .map(({ cost, conditions }) => ({
      ...play,
      cost,
      conditions: [...play.conditions, ...conditions],
    }));
  return [play, ...cheaper];
}

function statedReduction({ text, cost }: Play, wording: RegExp): Price {
  const sentences = sentencesMatching(text, wording);
  return { cost: sentences.reduce(applyReduction, cost), conditions: sentences.map(toCondition) };
}

function applyReduction(cost: Cost, sentence: string): Cost {
  if (OPEN_ENDED.test(sentence)) return withoutGeneric(cost);
  const amounts = sentence.match(AMOUNT) ?? [];
  return amounts.map((amount) => costNamedIn(amount) ?? FREE).reduce(reduceCost, cost);
}

function toCondition(sentence: string): string {
  return capitalise(acrossTheTable(sentence.replace(NEEDLESS_WORDS, '').replace(/\.$/, '')));
}

function keywordReductions(
  keywords: Keywords,
  meanings: Record<string, string>,
  cost: Cost,
): Price[] {
  return Object.entries(meanings).flatMap(([keyword, meaning]) => {
    const ability = keywords.get(keyword);
    return ability ? [{ cost, conditions: [`${capitalise(ability)}: ${meaning}`] }] : [];
  });
}
