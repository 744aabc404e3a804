import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Text, type StyledTextProps } from '@/components/Text';
import { useLook } from '@/theme/Look';
import { TYPE_SCALE } from '@/theme/type';

import { ManaSymbol } from './ManaSymbol';

const SYMBOL = /\{([^}]+)\}/;

/** Text in which `{U}` and the like are drawn as symbols. */
export function RulesText({
  text,
  size = 'body',
  ...props
}: StyledTextProps & { text: string }): ReactNode {
  return (
    <Text size={size} {...props}>
      {/* Splitting on a capture leaves each symbol at an odd index. */}
      {text
        .split(SYMBOL)
        .map((piece, index) =>
          index % 2 === 0 ? (
            piece
          ) : (
            <InlineSymbol key={index} symbol={piece} textSize={TYPE_SCALE[size].size} />
          ),
        )}
    </Text>
  );
}

/** A view in text stands on the baseline, so it is lowered to look centred on the line. */
function InlineSymbol({ symbol, textSize }: { symbol: string; textSize: number }): ReactNode {
  const size = textSize * useLook().fontScale;
  // Android scales the room for a view in text by itself.
  const room = Platform.OS === 'android' ? textSize : size;
  return (
    <View style={{ width: room + 1, height: room, transform: [{ translateY: size * 0.14 }] }}>
      <View className="absolute">
        <ManaSymbol symbol={symbol} size={size} />
      </View>
    </View>
  );
}
