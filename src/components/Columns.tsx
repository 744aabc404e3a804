import type { ReactNode } from 'react';
import { View } from 'react-native';

import { inChunksOf } from '@/domain/chunks';

type Props = { count: number; gap: number; children: ReactNode[] };

/** Cells of equal width. A short last row keeps its empty cells. */
export function Columns({ count, gap, children }: Props): ReactNode {
  return (
    <View style={{ gap }}>
      {inChunksOf(count, children).map((cells, row) => (
        <View key={row} className="flex-row" style={{ gap }}>
          {Array.from({ length: count }, (_, column) => (
            <View key={column} className="flex-1">
              {cells[column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
