import type { ReactNode } from 'react';

import type { IconMeaning } from '@/theme/icons';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: IconMeaning; label: string; onPress: () => void };

export function RoundButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      className="items-center justify-center rounded-full border border-line bg-panel"
    >
      <Icon meaning={icon} />
    </Tappable>
  );
}
