import { Feather } from '@react-native-vector-icons/feather';
import { memo, type ReactNode } from 'react';

import { ICONS, type IconMeaning } from '@/theme/icons';
import { useLook } from '@/theme/Look';
import type { Tone } from '@/theme/palette';

type Props = { meaning: IconMeaning; size?: number; tone?: Tone };

const MAX_GROWTH = 1.5;

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ meaning, size = 20, tone = 'ink' }: Props): ReactNode {
  const { palette, fontScale } = useLook();
  return (
    <Feather
      aria-hidden
      name={ICONS[meaning]}
      size={size * Math.min(fontScale, MAX_GROWTH)}
      color={palette[tone]}
    />
  );
});
