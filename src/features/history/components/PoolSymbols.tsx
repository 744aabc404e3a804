import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ManaCost } from '@/components/mana/ManaCost';
import { symbolOf } from '@/components/mana/ManaSymbol';
import { Text } from '@/components/Text';
import { openSources, totalMana, type ManaPool } from '@/domain/mana/pool';
import type { Source } from '@/domain/mana/sources';

const SIZE = 22;
/** More symbols than this are quicker to read as a count beside each colour. */
const MOST_SYMBOLS = 7;

export function PoolSymbols({ pool }: { pool: ManaPool }): ReactNode {
  const open = openSources(pool);
  const braced = (source: Source): string => `{${symbolOf(source)}}`;

  if (totalMana(pool) <= MOST_SYMBOLS) {
    return (
      <ManaCost
        text={open.map((source) => braced(source).repeat(pool[source])).join('')}
        size={SIZE}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
      {open.map((source) => (
        <View key={source} className="flex-row items-center gap-1">
          <Text weight="semibold" tabular>
            {pool[source]}
          </Text>
          <ManaCost text={braced(source)} size={SIZE} />
        </View>
      ))}
    </View>
  );
}
