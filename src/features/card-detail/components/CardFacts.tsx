import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardMarks } from '@/components/cards/CardMarks';
import { CARD_ASPECT, CardPicture } from '@/features/card-data/components/CardPicture';
import { ManaCost } from '@/components/mana/ManaCost';
import { ManaSymbol } from '@/components/mana/ManaSymbol';
import { Text } from '@/components/Text';
import type { Card } from '@/domain/cards/card';
import type { Threat } from '@/domain/threats/sections';
import { cardDetailStrings } from '@/strings/cardDetail';
import { washOf } from '@/theme/gameColours';
import { useIsTextLarge } from '@/theme/Look';

import { Spoken } from './Spoken';

export function CardFacts({ card, way }: Threat): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View className={isTextLarge ? 'gap-4' : 'flex-row items-center gap-4'}>
      <View className={isTextLarge ? 'w-56' : 'w-32'}>
        <CardPicture url={card.imageUrl}>
          <Placeholder card={card} />
        </CardPicture>
      </View>
      <View className="shrink gap-1.5">
        {card.manaCost !== '' && (
          <Spoken text={card.manaCost}>
            <ManaCost text={card.manaCost} size={22} />
          </Spoken>
        )}
        <Text weight="semibold">{card.typeLine}</Text>
        <Text size="small" tone="muted">
          {cardDetailStrings.manaValue(card.manaValue)}
        </Text>
        <Text size="small" tone="muted">
          {card.setName}
        </Text>
        <CardMarks card={card} way={way} />
      </View>
    </View>
  );
}

function Placeholder({ card }: { card: Card }): ReactNode {
  const symbol = card.colors.length > 2 ? 'flex' : card.colors.join('/') || 'C';
  return (
    <View
      className="items-center justify-center gap-2 rounded-xl p-2"
      style={{ aspectRatio: CARD_ASPECT, backgroundColor: washOf(card) }}
    >
      <ManaSymbol symbol={symbol} size={44} />
      <Text size="small" className="text-center">
        {cardDetailStrings.noPicture}
      </Text>
    </View>
  );
}
