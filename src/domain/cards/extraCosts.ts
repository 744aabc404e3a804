import { costNamedIn, type Cost } from '@/domain/mana/cost';
import { addCosts } from '@/domain/mana/costArithmetic';

import { acrossTheTable } from './acrossTheTable';
import type { ExtraCost } from './card';
import type { Face } from './face';
import { capitalise, sentencesMatching, type Keywords } from './text';
import { ADDED_COST_KEYWORDS, DEARER_COST_KEYWORDS } from './ways/keywords';
import { costOfAllModes } from './ways/modes';

const ADDITIONAL_COST = /As an additional cost to cast this spell,/;
const SURCHARGE = /this spell (costs \S+ more) to cast/i;

/** The costs that become casting notes: it is better to warn of a card than to miss it. */
export function findExtraCosts({ text, keywords, cost }: Face): ExtraCost[] {
  if (!cost) return [];
  const added = [...wordingsOf(keywords, ADDED_COST_KEYWORDS), ...spelledOutCosts(text)];
  const allModes = costOfAllModes(text, cost);
  return [
    ...(allModes ? [{ label: 'Every mode at once', total: allModes }] : []),
    ...added.map((wording) => ({ label: toLabel(wording), total: totalWith(cost, wording) })),
    ...wordingsOf(keywords, DEARER_COST_KEYWORDS).map((wording) => ({
      label: toLabel(wording),
      total: costNamedIn(wording),
    })),
  ];
}

function wordingsOf(keywords: Keywords, names: string[]): string[] {
  return names.flatMap((name) => keywords.get(name) ?? []);
}

function spelledOutCosts(text: string): string[] {
  return [
    ...sentencesMatching(text, ADDITIONAL_COST).map((sentence) =>
      sentence.replace(ADDITIONAL_COST, 'Additional cost:'),
    ),
    ...sentencesMatching(text, SURCHARGE).map((sentence) => sentence.replace(SURCHARGE, '$1')),
  ];
}

function totalWith(cost: Cost, wording: string): Cost | null {
  const extra = costNamedIn(wording);
  return extra && addCosts(cost, extra);
}

function toLabel(wording: string): string {
  return capitalise(acrossTheTable(wording)).replace('—', ': ').replace(/\.$/, '');
}
