import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The canvas, with its content clear of the status bar and the home bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {children}
    </View>
  );
}
