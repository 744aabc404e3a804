import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Monogram } from '@/components/Monogram';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { CardSet } from '@/domain/sets/draftSet';
import { environmentOf, keyOf, type Environment } from '@/domain/sets/environment';
import { DownloadFailure } from '@/features/card-data/components/DownloadFailure';
import { DownloadProgress } from '@/features/card-data/components/DownloadProgress';
import type { Attempt } from '@/features/environments/hooks/useEnvironmentChoice';
import { useEnvironment, useIsOnline, useLibrary, useProgressOf } from '@/state/hooks';
import { shelfOf } from '@/state/library/selectors';
import { cardDataStrings } from '@/strings/cardData';
import { environmentStrings as strings } from '@/strings/environments';
import { useIsTextLarge } from '@/theme/Look';

type Props = {
  /** Null for Standard. */
  set: CardSet | null;
  attempt: Attempt;
  onChoose: (environment: Environment) => void;
};

export const EnvironmentRow = memo(function EnvironmentRow({
  set,
  attempt,
  onChoose,
}: Props): ReactNode {
  const environment = environmentOf(set);
  const shelf = useLibrary((library) => shelfOf(library, environment));
  const isInUse = keyOf(useEnvironment()) === keyOf(environment);
  const isArriving = useProgressOf(environment) !== null;
  const isOutOfReach = !useIsOnline() && !shelf;
  const isTextLarge = useIsTextLarge();

  const name = set?.name ?? cardDataStrings.standard;
  const facts = set ? strings.setFacts(set) : strings.standardFacts(shelf?.cardCount);
  if (isOutOfReach) facts.push(strings.needsConnection);
  const spoken = [
    name,
    set?.isPreview && strings.preview,
    ...facts,
    !shelf && strings.notDownloaded,
    isInUse && strings.inUse,
  ];

  return (
    <>
      <Tappable
        label={spoken.filter(Boolean).join(', ')}
        disabled={isOutOfReach}
        onPress={() => onChoose(environment)}
        className="flex-row items-center gap-3 px-3 py-2.5"
      >
        {!isTextLarge && (
          <Monogram>
            {set ? (
              <Text size="caption" weight="bold" tone="accent">
                {set.code.toUpperCase()}
              </Text>
            ) : (
              <Icon meaning="standard" tone="accent" />
            )}
          </Monogram>
        )}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" tone={isOutOfReach ? 'muted' : 'ink'}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            {set?.isPreview && <Pill text={strings.preview} tone="trick" />}
            <Text size="small" tone="muted" className="shrink">
              {facts.join(' · ')}
            </Text>
          </View>
        </View>
        {!shelf && <Icon meaning="download" tone="muted" />}
        {shelf && isInUse && <Icon meaning="chosen" tone="accent" />}
      </Tappable>
      {(attempt || isArriving) && !shelf && (
        <View className="px-3 pb-3">
          {attempt instanceof Error ? (
            <DownloadFailure error={attempt} onRetry={() => onChoose(environment)} />
          ) : (
            <DownloadProgress environment={environment} />
          )}
        </View>
      )}
    </>
  );
});
