import { isSure, KINDS, type Card, type Kind, type Way } from '@/domain/cards/card';
import type { Cost } from '@/domain/mana/cost';
import type { ManaPool } from '@/domain/mana/pool';
import { affordableWith } from '@/domain/mana/payment';

/** A card, and the way that put it on the list. */
export type Threat = { card: Card; way: Way };

export type Section = {
  kind: Kind;
  /** Cards that need only the mana. Each is in one section alone. */
  castable: Threat[];
  /** Other cards that could be this kind: under a condition, or by a second mode. */
  alsoPossible: Threat[];
};

/** What a pool could pay for: a section for each kind, empty or not. */
export function findThreats(cards: Card[], pool: ManaPool): Section[] {
  return groupThreats(cards, affordableWith(pool));
}

/** Takes cards that are `inListOrder`, and keeps that order among equal mana values. */
export function groupThreats(cards: Card[], isAffordable: (cost: Cost) => boolean): Section[] {
  const sections = KINDS.map((kind): Section => ({ kind, castable: [], alsoPossible: [] }));

  for (const card of cards) {
    const listedUnder: Kind[] = [];
    for (const way of card.ways) {
      if (listedUnder.includes(way.kind) || !isAffordable(way.cost)) continue;
      const section = sections[KINDS.indexOf(way.kind)];
      const isOwnRow = listedUnder.length === 0 && isSure(way);
      (isOwnRow ? section.castable : section.alsoPossible).push({ card, way });
      listedUnder.push(way.kind);
    }
  }

  for (const { castable, alsoPossible } of sections) {
    castable.sort(dearestFirst);
    alsoPossible.sort(dearestFirst);
  }
  return sections;
}

export function isEmpty(section: Section): boolean {
  return section.castable.length === 0 && section.alsoPossible.length === 0;
}

export function isAnyCastable(sections: Section[]): boolean {
  return sections.some(({ castable }) => castable.length > 0);
}

function dearestFirst(a: Threat, b: Threat): number {
  return b.way.cost.manaValue - a.way.cost.manaValue;
}
