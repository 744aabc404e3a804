import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Monogram } from '@/components/Monogram';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { totalMana } from '@/domain/mana/pool';
import { castableIds, type TurnSnapshot } from '@/domain/session/session';
import { useCards } from '@/state/hooks';
import { historyStrings } from '@/strings/history';
import { speakPool } from '@/strings/mana';
import { trackerStrings } from '@/strings/tracker';
import { useIsTextLarge } from '@/theme/Look';

import { PoolSymbols } from './PoolSymbols';

type Props = {
  turn: TurnSnapshot;
  /** The current hint's cost, if this turn is one of those behind it. */
  heldUp: string | null;
};

export const TurnRow = memo(function TurnRow({ turn, heldUp }: Props): ReactNode {
  const castable = historyStrings.castable(castableIds(turn, useCards()).length);
  const isTextLarge = useIsTextLarge();
  const isTappedOut = totalMana(turn.pool) === 0;
  const mark = heldUp && historyStrings.open(heldUp);
  const spoken = [
    trackerStrings.turn(turn.turnNumber),
    isTappedOut ? historyStrings.tappedOut : speakPool(turn.pool),
    castable,
    mark,
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      className={`gap-3 px-3 py-2.5 ${isTextLarge ? 'items-start' : 'flex-row items-center'}`}
    >
      <Monogram>
        <Text size="small" weight="bold" tone="accent">
          {historyStrings.shortTurn(turn.turnNumber)}
        </Text>
      </Monogram>
      <View className="max-w-full shrink grow gap-1">
        {isTappedOut ? (
          <Text weight="semibold">{historyStrings.tappedOut}</Text>
        ) : (
          <PoolSymbols pool={turn.pool} />
        )}
        <Text size="small" tone="muted">
          {castable}
        </Text>
      </View>
      {mark && <Pill text={mark} tone="accent" />}
    </View>
  );
});
