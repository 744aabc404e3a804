import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { ManaSymbol, symbolOf } from '@/components/mana/ManaSymbol';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { DUALS, type Dual } from '@/domain/mana/sources';
import { useMoves } from '@/features/tracker/hooks/useMoves';
import { useGame } from '@/state/hooks';
import { sourceName } from '@/strings/mana';
import { trackerStrings } from '@/strings/tracker';
import { useIsTextLarge } from '@/theme/Look';

export function DualsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const columns = useIsTextLarge() ? 1 : 2;
  return (
    <Sheet title={trackerStrings.dualsTitle} onClose={onClose}>
      <Text size="small" tone="muted">
        {trackerStrings.dualsHelp}
      </Text>
      <Columns count={columns} gap={8}>
        {DUALS.map((dual) => (
          <DualToggle key={dual} dual={dual} />
        ))}
      </Columns>
      <Button label={trackerStrings.done} onPress={onClose} />
    </Sheet>
  );
}

function DualToggle({ dual }: { dual: Dual }): ReactNode {
  const moves = useMoves();
  const isOn = useGame(({ duals }) => duals.includes(dual));
  return (
    <Tappable
      role="checkbox"
      aria-checked={isOn}
      label={sourceName(dual)}
      onPress={() => moves.toggleDual(dual)}
      className={`grow flex-row items-center gap-2 rounded-2xl border p-2.5 ${isOn ? 'border-accent bg-accent/15' : 'border-line bg-panel'}`}
    >
      <ManaSymbol symbol={symbolOf(dual)} size={28} />
      <Text size="small" weight="semibold" className="flex-1">
        {sourceName(dual)}
      </Text>
      {isOn && <Icon meaning="chosen" size={16} tone="accent" />}
    </Tappable>
  );
}
