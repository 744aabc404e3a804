import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useEnvironmentName } from '@/features/card-data/hooks/useEnvironmentName';
import { useEnvironment, useTurns } from '@/state/hooks';
import { trackerStrings } from '@/strings/tracker';
import { useIsTextLarge } from '@/theme/Look';

const CHIP = 'flex-row items-center gap-1.5 rounded-3xl border border-line bg-panel px-3.5';

export function TrackerHeader(): ReactNode {
  const name = useEnvironmentName(useEnvironment());
  const isTextLarge = useIsTextLarge();
  return (
    <View className={`flex-row items-center gap-2 ${isTextLarge ? 'flex-wrap' : ''}`}>
      <Tappable
        label={trackerStrings.environment(name)}
        onPress={() => router.navigate('/environment')}
        className={`mr-auto shrink ${CHIP}`}
      >
        <Text weight="bold" numberOfLines={isTextLarge ? undefined : 1} className="shrink">
          {name}
        </Text>
        <Icon meaning="unfold" size={16} />
      </Tappable>
      <View className="flex-row items-center gap-2">
        <TurnChip />
        <RoundButton
          icon="settings"
          label={trackerStrings.settings}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
}

function TurnChip(): ReactNode {
  const turn = trackerStrings.turn(useTurns().length + 1);
  return (
    <Tappable
      label={turn}
      accessibilityHint={trackerStrings.turnHint}
      onPress={() => router.navigate('/history')}
      className={CHIP}
    >
      <Icon meaning="history" size={16} />
      <Text weight="semibold" tabular>
        {turn}
      </Text>
    </Tappable>
  );
}
