import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconMeaning } from '@/theme/icons';
import { useIsTextLarge } from '@/theme/Look';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = PropsWithChildren<{ picture: ReactNode; title: string; help?: string }>;

export function EmptyState({ picture, title, help, children }: Props): ReactNode {
  return (
    <View className="items-center gap-3 py-8">
      {picture}
      <Text size={useIsTextLarge() ? 'body' : 'title'} weight="bold" className="text-center">
        {title}
      </Text>
      {help && (
        <Text tone="muted" className="max-w-[336px] text-center">
          {help}
        </Text>
      )}
      {children}
    </View>
  );
}

/** An empty state that is all there is on a page. */
export function EmptyPage(props: Props): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-3 pb-24">
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function Emblem({ icon }: { icon: IconMeaning }): ReactNode {
  return (
    <View className="rounded-full bg-accent/15 p-4">
      <Icon meaning={icon} size={24} tone="accent" />
    </View>
  );
}
