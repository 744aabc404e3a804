import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { symbolsOf } from '@/domain/mana/cost';
import { useLook } from '@/theme/Look';

import { ManaSymbol } from './ManaSymbol';

export const ManaCost = memo(function ManaCost({
  text,
  size = 18,
}: {
  text: string;
  size?: number;
}): ReactNode {
  const { fontScale } = useLook();
  return (
    <View className="max-w-full flex-row flex-wrap gap-0.5">
      {symbolsOf(text).map((symbol, index) => (
        <ManaSymbol key={index} symbol={symbol} size={size * fontScale} />
      ))}
    </View>
  );
});
