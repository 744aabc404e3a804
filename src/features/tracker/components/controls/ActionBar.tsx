import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { totalMana } from '@/domain/mana/pool';
import { useMoves } from '@/features/tracker/hooks/useMoves';
import { useGame } from '@/state/hooks';
import { trackerStrings } from '@/strings/tracker';

export function ActionBar({ onOpenDuals }: { onOpenDuals: () => void }): ReactNode {
  const moves = useMoves();
  const canUndo = useGame(({ undoStack }) => undoStack.length > 0);
  const hasMana = useGame(({ pool }) => totalMana(pool) > 0);
  return (
    <View className="flex-row flex-wrap gap-1">
      <Action name="undo" disabled={!canUndo} onPress={moves.undo} />
      <Action name="clear" disabled={!hasMana} onPress={moves.clear} />
      <Action name="duals" onPress={onOpenDuals} />
      <Button
        label={trackerStrings.nextTurn}
        icon="nextTurn"
        onPress={moves.nextTurn}
        className="max-w-full grow-[2]"
      />
    </View>
  );
}

type ActionProps = { name: 'undo' | 'clear' | 'duals'; disabled?: boolean; onPress: () => void };

function Action({ name, ...props }: ActionProps): ReactNode {
  return (
    <Tappable
      label={trackerStrings[name]}
      className={`grow items-center justify-center gap-0.5 rounded-2xl border border-line px-2 py-1 ${props.disabled ? 'opacity-40' : ''}`}
      {...props}
    >
      <Icon meaning={name} size={16} />
      <Text size="caption" weight="semibold">
        {trackerStrings[name]}
      </Text>
    </Tappable>
  );
}
