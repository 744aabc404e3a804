import { memo, type ReactNode } from 'react';

import type { Tone } from '@/theme/palette';

import { Text } from './Text';

const GROUNDS: Partial<Record<Tone, string>> = {
  muted: 'bg-muted/15',
  accent: 'bg-accent/15',
  removal: 'bg-removal/15',
  counterspell: 'bg-counterspell/15',
  trick: 'bg-trick/15',
  protection: 'bg-protection/15',
  flashThreat: 'bg-flashThreat/15',
};

export const Pill = memo(function Pill({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <Text
      size="tiny"
      weight="semibold"
      tone={tone}
      className={`max-w-full shrink-0 overflow-hidden rounded-[10px] px-2 py-0.5 ${GROUNDS[tone]}`}
    >
      {text}
    </Text>
  );
});
