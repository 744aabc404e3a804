import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { speakSymbolsIn } from '@/strings/mana';

/** One stop for a screen reader, which says `text` with its mana symbols in words. */
export function Spoken({ text, ...props }: ViewProps & { text: string }): ReactNode {
  return <View accessible role="group" aria-label={speakSymbolsIn(text)} {...props} />;
}
