import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Rarity } from '@/domain/cards/card';
import { rarityNames } from '@/strings/cards';
import { RARITY_COLOURS } from '@/theme/gameColours';

export const RarityMark = memo(function RarityMark({ rarity }: { rarity: Rarity }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 pl-0.5">
      <View className="size-[7px] rotate-45" style={{ backgroundColor: RARITY_COLOURS[rarity] }} />
      <Text size="caption" tone="muted" className="shrink">
        {rarityNames[rarity]}
      </Text>
    </View>
  );
});
