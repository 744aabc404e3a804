import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ManaSymbol } from '@/components/mana/ManaSymbol';
import { Text } from '@/components/Text';
import type { Counter } from '@/domain/mana/sources';
import { useGame } from '@/state/hooks';
import { TINTS } from '@/theme/gameColours';

import { AddButton, RemoveButton } from './SourceButtons';
import { TintedGround } from './TintedGround';

export function ManaCounter({ source }: { source: Counter }): ReactNode {
  const count = useGame(({ pool }) => pool[source]);
  const isInUse = count > 0;
  return (
    <View>
      <TintedGround tint={isInUse ? TINTS[source] : null} />
      <AddButton source={source} count={count} className="items-center gap-1 py-1.5">
        <Icon meaning="add" />
        <ManaSymbol symbol={source} size={28} />
        <Text size="heading" weight="bold" tone={isInUse ? 'ink' : 'muted'} tabular>
          {count}
        </Text>
      </AddButton>
      <RemoveButton
        source={source}
        className="items-center justify-center border-t border-muted/20"
      >
        <View className={isInUse ? '' : 'opacity-30'}>
          <Icon meaning="remove" />
        </View>
      </RemoveButton>
    </View>
  );
}
