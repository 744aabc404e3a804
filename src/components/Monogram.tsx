import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The tonal square that leads a row, around a few letters or an icon. */
export function Monogram({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-xl bg-accent/15 px-1">
      {children}
    </View>
  );
}
