import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Emblem, EmptyState } from '@/components/EmptyState';
import { ManaSymbol } from '@/components/mana/ManaSymbol';
import { Text } from '@/components/Text';
import { COLOURS } from '@/domain/mana/sources';
import { isPreview, type DraftSet } from '@/domain/sets/draftSet';
import { MissingCards } from '@/features/card-data/components/MissingCards';
import { useServices } from '@/state/contexts';
import { useEnvironment, useLibrary } from '@/state/hooks';
import { shelfOf } from '@/state/library/selectors';
import { trackerStrings } from '@/strings/tracker';

type Props = { hasMana: boolean; hasCastable: boolean; hasResults: boolean };

/** Says why there is nothing to list. Draws nothing when there is. */
export const TrackerStatus = memo(function TrackerStatus({
  hasMana,
  hasCastable,
  hasResults,
}: Props): ReactNode {
  const environment = useEnvironment();
  const shelf = useLibrary((library) => shelfOf(library, environment));

  if (!shelf) return <MissingCards />;
  if (shelf.set && shelf.cardCount === 0) return <EmptySet set={shelf.set} />;
  if (!hasMana)
    return (
      <EmptyState
        picture={<FiveColours />}
        title={trackerStrings.begin}
        help={trackerStrings.beginHelp}
      />
    );
  if (hasCastable) return null;
  if (hasResults)
    return (
      <Text weight="semibold" className="pt-3 text-center">
        {trackerStrings.nothingCastable}
      </Text>
    );
  return (
    <EmptyState
      picture={<Emblem icon="protection" />}
      title={trackerStrings.nothingCastable}
      help={trackerStrings.nothingCastableHelp}
    />
  );
});

function EmptySet({ set }: { set: DraftSet }): ReactNode {
  const isUpcoming = isPreview(set, useServices().clock.now());
  return (
    <EmptyState
      picture={<Emblem icon="hint" />}
      title={isUpcoming ? trackerStrings.emptyPreview : trackerStrings.emptySet}
      help={trackerStrings.emptySetHelp}
    >
      <Button
        look="tonal"
        label={trackerStrings.chooseAnother}
        onPress={() => router.navigate('/environment')}
      />
    </EmptyState>
  );
}

function FiveColours(): ReactNode {
  return (
    <View className="mt-12 flex-row gap-1">
      {COLOURS.map((colour) => (
        <ManaSymbol key={colour} symbol={colour} size={34} />
      ))}
    </View>
  );
}
