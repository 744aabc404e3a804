import type { ReactNode } from 'react';

import type { IconMeaning } from '@/theme/icons';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  solid: { shape: 'min-h-12 rounded-2xl', fill: 'bg-accent', tone: 'canvas' },
  tonal: { shape: 'rounded-xl', fill: 'bg-accent/15', tone: 'accent' },
  danger: { shape: 'min-h-12 rounded-2xl border border-line', fill: '', tone: 'removal' },
} as const;

/** Grey and not faded, since its label may be a countdown that has to be read. */
const DISABLED = { fill: 'bg-muted/15', tone: 'muted' } as const;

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
  const { fill, tone } = props.disabled ? DISABLED : LOOKS[look];
  return (
    <Tappable
      label={label}
      className={`flex-row items-center justify-center gap-1.5 px-3.5 py-2 ${LOOKS[look].shape} ${fill} ${className}`}
      {...props}
    >
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {shortLabel}
      </Text>
      {icon && <Icon meaning={icon} size={18} tone={tone} />}
    </Tappable>
  );
}
