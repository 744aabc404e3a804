import type { PropsWithChildren, ReactNode } from 'react';

import { Tappable } from '@/components/Tappable';
import type { Source } from '@/domain/mana/sources';
import { useMoves } from '@/features/tracker/hooks/useMoves';
import { trackerStrings } from '@/strings/tracker';

type Props = PropsWithChildren<{ source: Source; className: string }>;

/** Read as "Blue, 2". */
export function AddButton({ source, count, ...props }: Props & { count: number }): ReactNode {
  const moves = useMoves();
  return (
    <Tappable
      label={trackerStrings.counter(source, count)}
      accessibilityHint={trackerStrings.counterHint}
      onPress={() => moves.add(source)}
      {...props}
    />
  );
}

/** Never disabled: at zero it still answers, with the soft haptic. */
export function RemoveButton({ source, ...props }: Props): ReactNode {
  const moves = useMoves();
  return (
    <Tappable
      label={trackerStrings.removeOne(source)}
      onPress={() => moves.remove(source)}
      {...props}
    />
  );
}
