import type { ReactNode } from 'react';
import { View } from 'react-native';

import { wash } from '@/theme/gameColours';

/** Lies behind a counter's two buttons, so that its border takes nothing from their width. */
export function TintedGround({ tint }: { tint: string | null }): ReactNode {
  return (
    <View
      className="absolute inset-0 rounded-2xl border border-line bg-panel"
      style={tint ? { borderColor: tint, backgroundColor: wash(tint) } : undefined}
    />
  );
}
