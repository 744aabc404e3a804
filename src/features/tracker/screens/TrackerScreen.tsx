import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { DualsSheet } from '@/features/tracker/components/controls/DualsSheet';
import { TrackerBoard } from '@/features/tracker/components/TrackerBoard';
import { useServices } from '@/state/contexts';
import { useGame } from '@/state/hooks';

export function TrackerScreen(): ReactNode {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.keepAwake(), [display]));

  // The counter is painted first. In a run of quick taps, only the last one's results are drawn.
  const pool = useDeferredValue(useGame((game) => game.pool));

  // Held here, since adding a dual land can move the controls into the list and remount them.
  const [isChoosingDuals, setIsChoosingDuals] = useState(false);
  const openDuals = useCallback(() => setIsChoosingDuals(true), []);

  return (
    <Screen>
      <TrackerBoard pool={pool} onOpenDuals={openDuals} />
      {isChoosingDuals && <DualsSheet onClose={() => setIsChoosingDuals(false)} />}
    </Screen>
  );
}
