import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { totalMana } from '@/domain/mana/pool';
import { findThreats } from '@/domain/threats/sections';
import { AdBanner } from '@/features/purchases/components/AdBanner';
import { Controls } from '@/features/tracker/components/controls/Controls';
import { DualsSheet } from '@/features/tracker/components/controls/DualsSheet';
import { ResultList } from '@/features/tracker/components/results/ResultList';
import { Tally } from '@/features/tracker/components/Tally';
import { TrackerStatus } from '@/features/tracker/components/TrackerStatus';
import { useResults } from '@/features/tracker/hooks/useResults';
import { scrollsAsOne } from '@/features/tracker/services/trackerLayout';
import { useServices } from '@/state/contexts';
import { useCards, useGame } from '@/state/hooks';
import { useIsTextLarge } from '@/theme/Look';

export function TrackerScreen(): ReactNode {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.keepAwake(), [display]));

  const cards = useCards();
  const pool = useGame((game) => game.pool);
  const hasMana = totalMana(pool) > 0;
  const sections = useMemo(() => (hasMana ? findThreats(cards, pool) : []), [hasMana, cards, pool]);
  const results = useResults(sections);

  const [isChoosingDuals, setIsChoosingDuals] = useState(false);
  const openDuals = useCallback(() => setIsChoosingDuals(true), []);
  const isOneScroll = scrollsAsOne(
    useWindowDimensions(),
    useGame(({ duals }) => duals.length),
  );
  const isTextLarge = useIsTextLarge();

  const controls = (
    <>
      <Controls onOpenDuals={openDuals} />
      {hasMana && cards.length > 0 && <Tally sections={sections} onChoose={results.scrollToKind} />}
    </>
  );

  return (
    <Screen>
      {!isOneScroll && <View className="px-3">{controls}</View>}
      <ResultList
        results={results}
        // Pinned, a banner in large text would take most of the screen.
        footer={
          isTextLarge ? (
            <View className="pt-6">
              <AdBanner />
            </View>
          ) : null
        }
        header={
          <>
            {isOneScroll && controls}
            <TrackerStatus
              hasMana={hasMana}
              hasCastable={sections.some(({ castable }) => castable.length > 0)}
              hasResults={results.items.length > 0}
            />
          </>
        }
      />
      {!isTextLarge && <AdBanner />}
      {isChoosingDuals && <DualsSheet onClose={() => setIsChoosingDuals(false)} />}
    </Screen>
  );
}
