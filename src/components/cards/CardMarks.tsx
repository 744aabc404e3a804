import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import type { Threat } from '@/domain/threats/sections';
import { cardStrings, kindNames } from '@/strings/cards';
import { toneOf } from '@/theme/gameColours';

import { RarityMark } from './RarityMark';

/** Kind, size, rarity, and whether the card is from a bonus sheet. */
export function CardMarks({ card, way }: Threat): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Pill text={kindNames[way.kind]} tone={toneOf(way.kind)} />
      {card.stats && <Pill text={card.stats} tone="muted" />}
      <RarityMark rarity={card.rarity} />
      {card.isBonus && <Pill text={cardStrings.bonus} tone="accent" />}
    </View>
  );
}
