import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardMarks } from '@/components/cards/CardMarks';
import { Icon } from '@/components/Icon';
import { ManaCost } from '@/components/mana/ManaCost';
import { RulesText } from '@/components/mana/RulesText';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Threat } from '@/domain/threats/sections';
import { speakThreat } from '@/strings/cards';
import { useIsTextLarge } from '@/theme/Look';

export type ThreatProps = Threat & { onOpen: (threat: Threat) => void };

export const ThreatRow = memo(function ThreatRow({ card, way, onOpen }: ThreatProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Tappable
      label={speakThreat({ card, way })}
      onPress={() => onOpen({ card, way })}
      className="gap-1 px-3 py-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text weight="semibold" className="shrink">
          {card.name}
        </Text>
        <ManaCost text={way.cost.text} />
      </View>
      <RulesText
        text={way.gist}
        size="small"
        numberOfLines={isTextLarge ? undefined : 2}
        className="-mt-0.5"
      />
      <CardMarks card={card} way={way} />
      {way.condition && (
        <View className="flex-row gap-1.5">
          <Icon meaning="condition" size={14} tone="trick" />
          <RulesText text={way.condition} size="caption" tone="trick" className="flex-1" />
        </View>
      )}
    </Tappable>
  );
});
