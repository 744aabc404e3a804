import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Columns } from '@/components/Columns';
import { COUNTERS } from '@/domain/mana/sources';
import { SaveWarning } from '@/features/shell/components/SaveWarning';
import { HintBanner } from '@/features/tracker/components/HintBanner';
import { usePatternHint } from '@/features/tracker/hooks/usePatternHint';
import {
  COUNTER_GAP,
  counterColumns,
  stepperColumns,
} from '@/features/tracker/services/trackerLayout';
import { useGame } from '@/state/hooks';

import { ActionBar } from './ActionBar';
import { DualStepper } from './DualStepper';
import { ManaCounter } from './ManaCounter';
import { TrackerHeader } from './TrackerHeader';

/** Whatever comes and goes is below the buttons, so that they never move under the thumb. */
export const Controls = memo(function Controls({
  onOpenDuals,
}: {
  onOpenDuals: () => void;
}): ReactNode {
  const window = useWindowDimensions();
  const duals = useGame((game) => game.duals);
  return (
    <View className="gap-2 pb-1 pt-2">
      <TrackerHeader />
      <Columns count={counterColumns(window)} gap={COUNTER_GAP}>
        {COUNTERS.map((source) => (
          <ManaCounter key={source} source={source} />
        ))}
      </Columns>
      <ActionBar onOpenDuals={onOpenDuals} />
      {duals.length > 0 && (
        <Columns count={stepperColumns(window, duals.length)} gap={COUNTER_GAP}>
          {duals.map((dual) => (
            <DualStepper key={dual} dual={dual} />
          ))}
        </Columns>
      )}
      <CurrentHint />
      <SaveWarning />
    </View>
  );
});

/** Apart from the controls, so that Next Turn does not draw every counter again. */
function CurrentHint(): ReactNode {
  return <HintBanner hint={usePatternHint()} />;
}
