import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

type Props = PressableProps & {
  /** What a screen reader says. */
  label: string;
};

/** Anything that can be tapped: labelled, at least 44 points each way, and seen to be pressed. */
export function Tappable({ label, className = '', ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
