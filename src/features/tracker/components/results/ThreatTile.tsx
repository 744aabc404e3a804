import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardPicture } from '@/features/card-data/components/CardPicture';
import { RarityMark } from '@/components/cards/RarityMark';
import { ManaCost } from '@/components/mana/ManaCost';
import { RulesText } from '@/components/mana/RulesText';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Threat } from '@/domain/threats/sections';
import { cardStrings, speakThreat } from '@/strings/cards';
import { washOf } from '@/theme/gameColours';

import type { ThreatProps } from './ThreatRow';

export const ThreatTile = memo(function ThreatTile({
  card,
  way,
  width,
  onOpen,
}: ThreatProps & { width: number }): ReactNode {
  return (
    <Tappable
      label={speakThreat({ card, way })}
      onPress={() => onOpen({ card, way })}
      style={{ width }}
    >
      <CardPicture
        url={card.imageUrl}

        caption={<Caption card={card} way={way} />}
      >
        <TextTile card={card} way={way} />
      </CardPicture>
    </Tappable>
  );
});

function TextTile({ card, way }: Threat): ReactNode {
  const footnote = [card.stats, card.isBonus && cardStrings.bonus].filter(Boolean).join(' · ');
  return (
    <View className="grow overflow-hidden rounded-xl border border-line bg-panel">
      <View className="px-2 py-1.5" style={{ backgroundColor: washOf(card) }}>
        <Text size="caption" weight="bold" className="min-h-8">
          {card.name}
        </Text>
        <ManaCost text={way.cost.text} size={16} />
      </View>
      <View className="grow gap-0.5 px-2 py-1">
        <RulesText text={way.gist} size="tiny" numberOfLines={5} className="grow" />
        {way.condition && <RulesText text={way.condition} size="tiny" tone="trick" />}
        {footnote !== '' && (
          <Text size="tiny" weight="semibold">
            {footnote}
          </Text>
        )}
        <RarityMark rarity={card.rarity} />
      </View>
    </View>
  );
}

/** What the picture leaves unsaid: which face is meant, at what cost, and under what condition. */
function Caption({ card, way }: Threat): ReactNode {
  if (card.otherFaces.length === 0 && !way.condition && way.cost.text === card.manaCost)
    return null;
  return (
    <View className="gap-0.5 px-0.5 pt-1">
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text size="caption" weight="semibold" className="shrink">
          {card.name}
        </Text>
        <ManaCost text={way.cost.text} size={14} />
      </View>
      {way.condition && <RulesText text={way.condition} size="tiny" tone="trick" />}
    </View>
  );
}
