import type { Card } from '@/domain/cards/card';
import type { Cost } from '@/domain/mana/cost';
import {
  groupThreats,
  isAnyCastable,
  isEmpty,
  type Section,
  type Threat,
} from '@/domain/threats/sections';
import { cardStrings, kindNames } from '@/strings/cards';
import { trackerStrings } from '@/strings/tracker';

type IsAffordable = (cost: Cost) => boolean;

export function toJsonLines(cards: Card[], isAffordable: IsAffordable): string[] {
  return cards.flatMap(({ recordId, name, ways: allWays }) => {
    const ways = allWays
      .filter(({ cost }) => isAffordable(cost))
      .map(({ cost, kind, condition }) => ({ cost: cost.text, kind, condition }));
    return ways.length > 0 ? JSON.stringify({ recordId, name, ways }) : [];
  });
}

export function toTextLines(cards: Card[], isAffordable: IsAffordable): string[] {
  // A bulk file holds many printings of a card, and a reader wants one.
  const oneEach = [
    ...new Map(cards.map((card) => [card.name + card.ways[0].condition, card])).values(),
  ];
  const sections = groupThreats(oneEach, isAffordable).filter((section) => !isEmpty(section));
  return [
    ...(isAnyCastable(sections) ? [] : [trackerStrings.nothingCastable]),
    ...sections.flatMap(sectionLines),
  ];
}

function sectionLines({ kind, castable, alsoPossible }: Section): string[] {
  return [
    `\n${kindNames[kind]} (${castable.length})`,
    ...castable.map((threat) => `  ${threatLine(threat)}`),
    ...(alsoPossible.length > 0 ? [`  ${cardStrings.alsoPossible(alsoPossible.length)}`] : []),
    ...alsoPossible.map((threat) => `    ${threatLine(threat)}`),
  ];
}

function threatLine({ card, way }: Threat): string {
  const marks = card.isBonus ? `${card.rarity}, bonus` : card.rarity;
  const condition = way.condition ? ` [${way.condition}]` : '';
  return `${card.name} ${way.cost.text} (${marks}): ${way.gist}${condition}`;
}
