import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Emblem, EmptyState } from '@/components/EmptyState';
import { ManaSymbol } from '@/components/mana/ManaSymbol';
import { Text } from '@/components/Text';
import { COLOURS } from '@/domain/mana/sources';
import { isPreview } from '@/domain/sets/draftSet';
import { MissingCards } from '@/features/card-data/components/MissingCards';
import { useServices } from '@/state/contexts';
import { useEnvironment, useLibrary } from '@/state/hooks';
import { shelfOf } from '@/state/library/selectors';
import { trackerStrings as strings } from '@/strings/tracker';

type Props = { hasMana: boolean; hasCastable: boolean; hasResults: boolean };

/** Says why the list is empty or may be short. Draws nothing above an ordinary list. */
export const TrackerStatus = memo(function TrackerStatus(props: Props): ReactNode {
  const { clock } = useServices();
  const environment = useEnvironment();
  const shelf = useLibrary((library) => shelfOf(library, environment));
  if (!shelf) return <MissingCards />;

  const isUpcoming = shelf.set !== null && isPreview(shelf.set, clock.now());
  if (shelf.cardCount === 0)
    return <EmptySet title={isUpcoming ? strings.emptyPreview : strings.emptySet} />;
  return (
    <>
      {isUpcoming && (
        <Text size="small" tone="trick" className="pt-2 text-center">
          {strings.previewSoFar(shelf.cardCount)}
        </Text>
      )}
      <PoolStatus {...props} />
    </>
  );
});

function PoolStatus({ hasMana, hasCastable, hasResults }: Props): ReactNode {
  if (hasMana && hasCastable) return null;
  const title = hasMana ? strings.nothingCastable : strings.begin;
  if (hasResults)
    return (
      <Text weight="semibold" className="pt-3 text-center">
        {title}
      </Text>
    );
  if (hasMana)
    return (
      <EmptyState
        picture={<Emblem icon="mana" />}
        title={title}
        help={strings.nothingCastableHelp}
      />
    );
  return <EmptyState picture={<FiveColours />} title={title} help={strings.beginHelp} />;
}

function EmptySet({ title }: { title: string }): ReactNode {
  return (
    <EmptyState picture={<Emblem icon="hint" />} title={title} help={strings.emptySetHelp}>
      <Button
        look="tonal"
        label={strings.chooseAnother}
        onPress={() => router.navigate('/environment')}
      />
    </EmptyState>
  );
}

function FiveColours(): ReactNode {
  const isTall = useWindowDimensions().height > 700;
  return (
    <View className={`flex-row gap-1 ${isTall ? 'mt-16' : ''}`}>
      {COLOURS.map((colour) => (
        <ManaSymbol key={colour} symbol={colour} size={34} />
      ))}
    </View>
  );
}
