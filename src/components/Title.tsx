import type { ReactNode } from 'react';

import { useLook } from '@/theme/Look';

import { Text } from './Text';

/** A page's or sheet's title. It grows less than body text, so that its words stay whole. */
export function Title({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" size={sizeAt(useLook().fontScale)} weight="bold" className="flex-1">
      {text}
    </Text>
  );
}

function sizeAt(fontScale: number): 'heading' | 'title' | 'caption' {
  if (fontScale > 2.2) return 'caption';
  return fontScale > 1.8 ? 'title' : 'heading';
}
