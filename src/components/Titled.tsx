import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A part of a screen, under its heading. */
export function Titled({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" weight="bold" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
