import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Panel({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`rounded-2xl border border-line bg-panel ${className}`} {...props} />;
}

type Edges = { isFirst?: boolean; isLast?: boolean };

/** One row of a panel. Each draws its own edges, so that a list can recycle it. */
export function PanelRow({ isFirst, isLast, children }: PropsWithChildren<Edges>): ReactNode {
  const top = isFirst ? 'rounded-t-2xl' : '';
  const bottom = isLast ? 'rounded-b-2xl border-b' : '';
  return (
    <View className={`border-x border-t border-line bg-panel ${top} ${bottom}`}>{children}</View>
  );
}
