import { costNamedIn, type Cost } from '@/domain/mana/cost';
import { addCosts } from '@/domain/mana/costArithmetic';

import { acrossTheTable } from './acrossTheTable';
import type { ExtraCost } from './card';
import type { Face } from './face';
import { capitalise, findKeyword, linesOf, sentencesOf } from './text';
import { ADDED_COST_KEYWORDS, DEARER_COST_KEYWORDS } from './ways/keywords';
import { costOfAllModes } from './ways/modes';

const ADDITIONAL_COST = /^As an additional cost to cast this spell,/;
const SURCHARGE = /this spell (costs \S+ more) to cast/i;

/** The costs that become casting notes: it is better to warn of a card than to miss it. */
export function findExtraCosts({ text, cost }: Face): ExtraCost[] {
  if (!cost) return [];
  const added = [...keywordsIn(text, ADDED_COST_KEYWORDS), ...spelledOutCosts(text)];
  const allModes = costOfAllModes(text, cost);
  return [
    ...(allModes ? [{ label: 'Every mode at once', total: allModes }] : []),
    ...added.map((wording) => ({ label: toLabel(wording), total: totalWith(cost, wording) })),
    ...keywordsIn(text, DEARER_COST_KEYWORDS).map((wording) => ({
      label: toLabel(wording),
      total: costNamedIn(wording),
    })),
  ];
}

function keywordsIn(text: string, keywords: string[]): string[] {
  return keywords.flatMap((keyword) => findKeyword(text, keyword) ?? []);
}

function spelledOutCosts(text: string): string[] {
  return linesOf(text)
    .flatMap(sentencesOf)
    .filter((sentence) => ADDITIONAL_COST.test(sentence) || SURCHARGE.test(sentence))
    .map((sentence) =>
      sentence.replace(ADDITIONAL_COST, 'Additional cost:').replace(SURCHARGE, '$1'),
    );
}

function totalWith(cost: Cost, wording: string): Cost | null {
  const extra = costNamedIn(wording);
  return extra && addCosts(cost, extra);
}

function toLabel(wording: string): string {
  return capitalise(acrossTheTable(wording)).replace('—', ': ').replace(/\.$/, '');
}
