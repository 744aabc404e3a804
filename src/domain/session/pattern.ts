import { isSure, KINDS, type Card } from '@/domain/cards/card';
import type { Cost } from '@/domain/mana/cost';
import { affordableWith, canPay, findColouredPayment } from '@/domain/mana/payment';
import { MANA_TYPES, typesIn } from '@/domain/mana/sources';
import { groupThreats, type Section } from '@/domain/threats/sections';

import type { TurnSnapshot } from './session';
import { signatureOf, singleColourSymbols } from './signature';

/** The cards that have a sure way with one signature, the most dangerous first. */
type CostGroup = { costSignature: string; cost: Cost; cards: Set<Card> };

export type PatternHint = CostGroup & {
  hits: number;
  window: number;
  /** The turns on which the cost was open. */
  turns: TurnSnapshot[];
};

const WINDOW = 4;
const HITS_NEEDED = 3;

/** Depends on the cards alone, so it is done once and not at every turn. */
export function groupBySignature(cards: Card[]): CostGroup[] {
  const groups = new Map<string, CostGroup>();
  const worstFirst = cards
    .flatMap((card) => card.ways.filter(isSure).map((way) => ({ card, way })))
    .sort((a, b) => KINDS.indexOf(a.way.kind) - KINDS.indexOf(b.way.kind));

  for (const { card, way } of worstFirst) {
    const costSignature = signatureOf(way.cost);
    if (!costSignature) continue;
    const group = groups.get(costSignature) ?? {
      costSignature,
      cost: way.cost,
      cards: new Set<Card>(),
    };
    group.cards.add(card);
    groups.set(costSignature, group);
  }
  return [...groups.values()];
}

/** The dearest cost that was open on three of the last four turns. */
export function findPattern(groups: CostGroup[], allTurns: TurnSnapshot[]): PatternHint | null {
  const recent = allTurns.slice(-WINDOW);
  const hints = groups
    .map((group) => {
      const turns = recent.filter(({ pool }) => canPay(group.cost, pool));
      return { ...group, turns, hits: turns.length, window: recent.length };
    })
    .filter(({ hits }) => hits >= HITS_NEEDED);
  return hints.sort(mostTellingFirst)[0] ?? null;
}

/** Every card whose cost was open on three of the last four turns. */
export function threatsBehindPattern(cards: Card[], allTurns: TurnSnapshot[]): Section[] {
  const turns = allTurns.slice(-WINDOW).map(({ pool }) => affordableWith(pool));
  return groupThreats(
    cards,
    (cost) => turns.filter((wasAffordable) => wasAffordable(cost)).length >= HITS_NEEDED,
  );
}

function mostTellingFirst(a: PatternHint, b: PatternHint): number {
  return (
    b.cost.manaValue - a.cost.manaValue ||
    Number(holdsOnRealColours(b)) - Number(holdsOnRealColours(a)) ||
    singleColourSymbols(b.cost) - singleColourSymbols(a.cost) ||
    b.hits - a.hits ||
    wubrgOrder(a.cost).localeCompare(wubrgOrder(b.cost))
  );
}

function holdsOnRealColours({ cost, turns }: PatternHint): boolean {
  return turns.filter(({ pool }) => findColouredPayment(cost, pool)).length >= HITS_NEEDED;
}

/** A key that sorts white before blue and so on: `{1}{G}{W}` gives "04". */
function wubrgOrder(cost: Cost): string {
  return typesIn(cost.text)
    .map((type) => MANA_TYPES.indexOf(type))
    .sort()
    .join('');
}
