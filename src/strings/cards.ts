import type { Kind, Rarity } from '@/domain/cards/card';
import type { Threat } from '@/domain/threats/sections';

import { speakCost, speakSymbolsIn } from './mana';

export const kindNames: Record<Kind, string> = {
  removal: 'Removal',
  counterspell: 'Counterspell',
  trick: 'Combat Trick',
  protection: 'Protection',
  flashThreat: 'Flash Threat',
  other: 'Other',
};

export const shortKindNames: Record<Kind, string> = {
  removal: 'Removal',
  counterspell: 'Counter',
  trick: 'Trick',
  protection: 'Protect',
  flashThreat: 'Flash',
  other: 'Other',
};

export const rarityNames: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  mythic: 'Mythic',
  special: 'Special',
};

export const cardStrings = {
  bonus: 'Bonus',
  showAll: (count: number): string => `Show all (${count})`,
  showFewer: 'Show fewer',
  alsoPossible: (count: number): string => `Also possible (${count})`,
  inSection: (label: string, kind: Kind): string => `${label}, ${kindNames[kind]}`,
  sectionTitle: (kind: Kind, count: number): string => `${kindNames[kind]}, ${count}`,
};

/** "Negate, one generic and one blue, Counterspell, common" */
export function speakThreat({ card, way }: Threat): string {
  const parts = [card.name, speakCost(way.cost.text), kindNames[way.kind], card.rarity];
  if (card.isBonus) parts.push('bonus card');
  if (way.condition) parts.push(speakSymbolsIn(way.condition));
  return parts.join(', ');
}
