import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/theme/palette';
import type { TYPE_SCALE } from '@/theme/type';

// Tailwind finds only the class names that are written out in full.
const SIZES: Record<keyof typeof TYPE_SCALE, string> = {
  tiny: 'text-tiny',
  caption: 'text-caption',
  small: 'text-small',
  body: 'text-body',
  title: 'text-title',
  heading: 'text-heading',
  display: 'text-display',
};

const WEIGHTS = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  canvas: 'text-canvas',
  accent: 'text-accent',
  removal: 'text-removal',
  counterspell: 'text-counterspell',
  trick: 'text-trick',
  protection: 'text-protection',
  flashThreat: 'text-flashThreat',
};

const TABULAR: TextProps['style'] = { fontVariant: ['tabular-nums'] };

export type StyledTextProps = Omit<TextProps, 'style'> & {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
  /** Figures of equal width, for a count that changes. */
  tabular?: boolean;
};

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  tabular,
  className = '',
  ...props
}: StyledTextProps): ReactNode {
  return (
    <NativeText
      className={`${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`}
      style={tabular ? TABULAR : undefined}
      {...props}
    />
  );
}
