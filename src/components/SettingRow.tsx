import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '@/theme/Look';

import { Text } from './Text';

/** A title over a line of help, with a control beside them. */
export function SettingRow({
  title,
  help,
  children,
}: PropsWithChildren<{ title: string; help: string }>): ReactNode {
  return (
    <View
      className={`gap-3 px-4 py-3 ${useIsTextLarge() ? 'items-start' : 'flex-row items-center'}`}
    >
      <View className="max-w-full shrink grow">
        <Text weight="semibold">{title}</Text>
        <Text size="small" tone="muted">
          {help}
        </Text>
      </View>
      {children}
    </View>
  );
}
