import type { ReactNode } from 'react';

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
  const symbolSize = TYPE_SCALE[size].size * useLook().fontScale;
  return (
    <Text size={size} {...props}>
      {/* Splitting on a capture leaves each symbol at an odd index. */}
      {text
        .split(SYMBOL)
        .map((piece, index) =>
          index % 2 === 0 ? (
            piece
          ) : (
            <ManaSymbol key={index} symbol={piece} size={symbolSize} drop={symbolSize * 0.14} />
          ),
        )}
    </Text>
  );
}
