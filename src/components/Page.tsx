import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/strings/common';

import { leavePage } from './leavePage';
import { RoundButton } from './RoundButton';
import { Screen } from './Screen';
import { Title } from './Title';

/** A screen above the Tracker, with a title and a way back. */
export function Page({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-3 py-2">
        <RoundButton icon="back" label={commonStrings.back} onPress={leavePage} />
        <Title text={title} />
      </View>
      {children}
    </Screen>
  );
}
