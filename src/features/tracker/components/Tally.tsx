import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Kind } from '@/domain/cards/card';
import type { Section } from '@/domain/threats/sections';
import { tallyOverhang } from '@/features/tracker/services/trackerLayout';
import { shortKindNames } from '@/strings/cards';
import { trackerStrings } from '@/strings/tracker';
import { toneOf } from '@/theme/gameColours';
import { useIsTextLarge } from '@/theme/Look';

import { LayoutToggle } from './LayoutToggle';

type Props = { sections: Section[]; onChoose: (kind: Kind) => void };

export function Tally({ sections, onChoose }: Props): ReactNode {
  const marginHorizontal = -tallyOverhang(useWindowDimensions());
  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-y-1 py-1"
      style={{ marginHorizontal }}
    >
      {sections.map(({ kind, castable, alsoPossible }) => (
        <KindCount
          key={kind}
          kind={kind}
          castable={castable.length}
          possible={alsoPossible.length}
          onChoose={onChoose}
        />
      ))}
      <LayoutToggle />
    </View>
  );
}

type CountProps = Pick<Props, 'onChoose'> & { kind: Kind; castable: number; possible: number };

function KindCount({ kind, castable, possible, onChoose }: CountProps): ReactNode {
  const isEmpty = castable + possible === 0;
  const padding = useIsTextLarge() ? 'px-3' : 'px-px';
  return (
    <Tappable
      label={trackerStrings.tally(kind, castable, possible)}
      accessibilityHint={trackerStrings.tallyHint}
      disabled={isEmpty}
      onPress={() => onChoose(kind)}
      className={`grow items-center justify-center ${padding}`}
    >
      <Text
        size="title"
        weight={isEmpty ? 'regular' : 'bold'}
        tone={isEmpty ? 'muted' : toneOf(kind)}
        tabular
      >
        {castable === 0 && possible > 0 ? `+${possible}` : castable}
      </Text>
      <Text size="tiny" tone="muted" className="tracking-[-0.3px]">
        {shortKindNames[kind]}
      </Text>
    </Tappable>
  );
}
