import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { PatternHint } from '@/domain/session/pattern';
import { patternStrings } from '@/strings/pattern';
import { useIsTextLarge } from '@/theme/Look';

/** Draws nothing until there is a pattern. */
export function HintBanner({ hint }: { hint: PatternHint | null }): ReactNode {
  const isTextLarge = useIsTextLarge();
  const sentence = hint && patternStrings.sentence(hint);
  useAnnouncement(sentence);
  if (!hint) return null;

  const cards = patternStrings.cards(hint);
  return (
    <Tappable
      label={`${sentence} ${cards}`}
      accessibilityHint={patternStrings.bannerHint}
      onPress={() => router.navigate('/pattern')}
      className="flex-row items-center gap-2.5 rounded-2xl bg-accent/15 px-3 py-2"
    >
      {!isTextLarge && <Icon meaning="hint" size={18} tone="accent" />}
      <View className="flex-1">
        <Text size="small" weight="semibold">
          {sentence}
        </Text>
        <Text size="small" tone="muted" numberOfLines={isTextLarge ? undefined : 1}>
          {cards}
        </Text>
      </View>
      <Icon meaning="open" size={18} tone="accent" />
    </Tappable>
  );
}
