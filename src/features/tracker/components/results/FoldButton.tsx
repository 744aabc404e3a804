import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Fold } from '@/features/tracker/services/resultItems';
import { cardStrings } from '@/strings/cards';

export function FoldButton({
  fold,
  onToggle,
}: {
  fold: Fold;
  onToggle: (fold: Fold) => void;
}): ReactNode {
  const text = textOf(fold);
  return (
    <Tappable
      label={cardStrings.inSection(text, fold.kind)}
      aria-expanded={fold.isOpen}
      onPress={() => onToggle(fold)}
      className="flex-row items-center gap-2 px-3 py-1"
    >
      <Text size="small" weight="semibold" tone="accent" className="flex-1">
        {text}
      </Text>
      <Icon meaning={fold.isOpen ? 'fold' : 'unfold'} size={18} tone="accent" />
    </Tappable>
  );
}

function textOf({ type, count, isOpen }: Fold): string {
  if (type === 'alsoPossible') return cardStrings.alsoPossible(count);
  return isOpen ? cardStrings.showFewer : cardStrings.showAll(count);
}
