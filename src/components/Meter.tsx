import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = { label: string; detail?: string; fraction: number };

/** A labelled progress bar. A sliver shows from the start, so that it never looks dead. */
export function Meter({ label, detail, fraction }: Props): ReactNode {
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="small" weight="semibold" className="shrink">
          {label}
        </Text>
        <Text size="small" tone="muted" tabular>
          {detail}
        </Text>
      </View>
      <View className="h-2 rounded-full bg-line">
        <View className="h-2 min-w-3 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
