import type { ReactNode } from 'react';

import type { IconMeaning } from '@/theme/icons';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  solid: { box: 'min-h-12 rounded-2xl bg-accent', tone: 'canvas' },
  tonal: { box: 'rounded-xl bg-accent/15', tone: 'accent' },
  danger: { box: 'min-h-12 rounded-2xl border border-line', tone: 'removal' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  /** Shown in place of the label, where the row around the button gives the rest. */
  shortLabel?: string;
  look?: keyof typeof LOOKS;
  icon?: IconMeaning;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  shortLabel = label,
  look = 'solid',
  icon,
  className = '',
  ...props
}: Props): ReactNode {
  const { box, tone } = LOOKS[look];
  return (
    <Tappable
      label={label}
      className={`flex-row items-center justify-center gap-1.5 px-3.5 py-2 ${box} ${className}`}
      {...props}
    >
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {shortLabel}
      </Text>
      {icon && <Icon meaning={icon} size={18} tone={tone} />}
    </Tappable>
  );
}
