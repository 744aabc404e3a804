import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '@/theme/Look';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  problem: 'removal',
  offline: 'muted',
  note: 'muted',
  chosen: 'protection',
} as const;

export type NoticeProps = { icon: keyof typeof TONES; text: string };

/** A line about something that happened, with an optional action beside it. */
export function Notice({ icon, text, children }: PropsWithChildren<NoticeProps>): ReactNode {
  useAnnouncement(text);
  return (
    <View className={useIsTextLarge() ? 'gap-2' : 'flex-row items-center gap-3'}>
      <View className="shrink grow flex-row items-center gap-2.5">
        <Icon meaning={icon} size={18} tone={TONES[icon]} />
        <Text size="small" className="shrink">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
