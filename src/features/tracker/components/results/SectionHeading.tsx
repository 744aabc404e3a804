import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Kind } from '@/domain/cards/card';
import { cardStrings, kindNames } from '@/strings/cards';
import { toneOf } from '@/theme/gameColours';

export const SectionHeading = memo(function SectionHeading({
  kind,
  count,
}: {
  kind: Kind;
  count: number;
}): ReactNode {
  return (
    <View
      accessible
      role="heading"
      aria-label={cardStrings.sectionTitle(kind, count)}
      className="flex-row flex-wrap items-center gap-x-2 px-1 pb-2 pt-3"
    >
      <Icon meaning={kind} size={17} tone={toneOf(kind)} />
      <Text weight="bold" className="shrink">
        {kindNames[kind]}
      </Text>
      <Text size="small" tone="muted" tabular>
        {count}
      </Text>
    </View>
  );
});
