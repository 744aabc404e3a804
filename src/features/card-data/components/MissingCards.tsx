import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem, EmptyState } from '@/components/EmptyState';
import { useEnvironmentName } from '@/features/card-data/hooks/useEnvironmentName';
import { useEnvironment } from '@/state/hooks';
import { cardDataStrings } from '@/strings/cardData';

import { NeededDownload } from './NeededDownload';

/** Stands where the results would be when the environment in use has lost its card file. */
export function MissingCards(): ReactNode {
  const name = useEnvironmentName(useEnvironment());
  return (
    <EmptyState
      picture={<Emblem icon="download" />}
      title={cardDataStrings.missing(name)}
      help={cardDataStrings.missingHelp}
    >
      <View className="mt-2 self-stretch">
        <NeededDownload />
      </View>
    </EmptyState>
  );
}
