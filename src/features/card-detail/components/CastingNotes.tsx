import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RulesText } from '@/components/mana/RulesText';
import { Titled } from '@/components/Titled';
import { castingNotes, type CastingNote } from '@/domain/threats/castingNotes';
import type { Threat } from '@/domain/threats/sections';
import { useGame } from '@/state/hooks';
import { cardDetailStrings } from '@/strings/cardDetail';
import { describeNote } from '@/strings/castingNotes';
import type { IconMeaning } from '@/theme/icons';

import { Spoken } from './Spoken';

const NOTE_ICONS: Record<CastingNote['about'], IconMeaning> = {
  shownWay: 'affordable',
  otherWay: 'affordable',
  extraCost: 'modes',
  modes: 'modes',
  colours: 'mana',
  cover: 'duals',
  x: 'note',
  phyrexian: 'life',
};

export function CastingNotes({ card, way }: Threat): ReactNode {
  const pool = useGame((game) => game.pool);
  return (
    <Titled title={cardDetailStrings.castingNotes}>
      {castingNotes(card, way, pool).map((note, index) => (
        <Note key={index} note={note} />
      ))}
    </Titled>
  );
}

function Note({ note }: { note: CastingNote }): ReactNode {
  const text = describeNote(note);
  const isOutOfReach = 'affordable' in note && !note.affordable;
  return (
    <Spoken text={text} className="flex-row gap-2.5 px-1">
      <View className="pt-0.5">
        <Icon
          meaning={isOutOfReach ? 'unaffordable' : NOTE_ICONS[note.about]}
          size={17}
          tone={isOutOfReach ? 'muted' : 'accent'}
        />
      </View>
      <RulesText text={text} tone={isOutOfReach ? 'muted' : 'ink'} className="flex-1" />
    </Spoken>
  );
}
