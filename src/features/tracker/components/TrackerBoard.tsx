import { memo, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Link } from '@/components/Link';
import { totalMana, type ManaPool } from '@/domain/mana/pool';
import { findThreats, isAnyCastable, isEmpty, type Section } from '@/domain/threats/sections';
import { AdBanner } from '@/features/purchases/components/AdBanner';
import { useResults } from '@/features/tracker/hooks/useResults';
import { scrollsAsOne } from '@/features/tracker/services/trackerLayout';
import { useCards, useGame } from '@/state/hooks';
import { trackerStrings } from '@/strings/tracker';
import { useIsTextLarge } from '@/theme/Look';

import { Controls } from './controls/Controls';
import { ResultList } from './results/ResultList';
import { Tally } from './Tally';
import { TrackerStatus } from './TrackerStatus';

type Props = { pool: ManaPool; onOpenDuals: () => void };

const NO_SECTIONS: Section[] = [];

/** The controls, the results for a pool, and the banner: pinned where there is room for that. */
export const TrackerBoard = memo(function TrackerBoard({ pool, onOpenDuals }: Props): ReactNode {
  const cards = useCards();
  const hasMana = totalMana(pool) > 0;
  const sections = useMemo(() => findThreats(cards, pool), [cards, pool]);
  const [showsFreeCards, setShowsFreeCards] = useState(false);
  const isListing = hasMana || showsFreeCards;
  const results = useResults(isListing ? sections : NO_SECTIONS);

  const steppers = useGame(({ duals }) => duals.length);
  const window = useWindowDimensions();
  const pinsControls = !scrollsAsOne(window, steppers);
  const pinsBanner = !useIsTextLarge();

  // Room to scroll past the controls, so that shrinking results cannot pull the counters down.
  const [controlsHeight, setControlsHeight] = useState(0);
  const minHeight = pinsControls ? undefined : window.height + controlsHeight;

  const controls = (
    <>
      <Controls onOpenDuals={onOpenDuals} />
      {/* Hidden and not removed, so that a turn's first tap has less to build. */}
      <View className={hasMana && cards.length > 0 ? '' : 'hidden'}>
        <Tally sections={sections} onChoose={results.scrollToKind} />
      </View>
    </>
  );
  const header = (
    <>
      {!pinsControls && (
        <View onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
          {controls}
        </View>
      )}
      <TrackerStatus
        hasMana={hasMana}
        hasCastable={isAnyCastable(sections)}
        hasResults={results.items.length > 0}
      />
      {!hasMana && !sections.every(isEmpty) && (
        <Link
          label={showsFreeCards ? trackerStrings.hideFree : trackerStrings.showFree}
          onPress={() => setShowsFreeCards(!showsFreeCards)}
        />
      )}
    </>
  );
  const footer = pinsBanner ? null : (
    <View className="pt-6">
      <AdBanner />
    </View>
  );

  return (
    <>
      {pinsControls && <View className="px-3">{controls}</View>}
      <ResultList results={results} header={header} footer={footer} minHeight={minHeight} />
      {pinsBanner && <AdBanner />}
    </>
  );
});
