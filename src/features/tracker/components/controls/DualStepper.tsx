import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ManaSymbol, symbolOf } from '@/components/mana/ManaSymbol';
import { Text } from '@/components/Text';
import { typesIn, type Dual } from '@/domain/mana/sources';
import { useGame } from '@/state/hooks';
import { TINTS } from '@/theme/gameColours';

import { AddButton, RemoveButton } from './SourceButtons';
import { TintedGround } from './TintedGround';

/** The left half removes one and the right half adds one, so that four fit across a phone. */
export function DualStepper({ dual }: { dual: Dual }): ReactNode {
  const count = useGame(({ pool }) => pool[dual]);
  const tone = count > 0 ? 'ink' : 'muted';
  return (
    <View className="flex-row">
      <TintedGround tint={count > 0 ? TINTS[typesIn(dual)[0]] : null} />
      <RemoveButton source={dual} className="flex-1 flex-row items-center pr-0.5">
        <View className="flex-1 items-center">
          <Icon meaning="remove" size={16} tone={tone} />
        </View>
        <Text size="title" weight="bold" tone={tone} tabular className="min-w-4 text-center">
          {count}
        </Text>
      </RemoveButton>
      <AddButton source={dual} count={count} className="flex-1 flex-row items-center">
        <ManaSymbol symbol={symbolOf(dual)} size={22} />
        <View className="flex-1 items-center">
          <Icon meaning="add" size={16} />
        </View>
      </AddButton>
    </View>
  );
}
