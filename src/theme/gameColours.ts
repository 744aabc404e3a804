import type { Card, Kind, Rarity } from '@/domain/cards/card';
import { isManaType, type Counter, type ManaType } from '@/domain/mana/sources';

import type { Tone } from './palette';

// The game's own colours, which are the same in both themes.

export const GLYPH_COLOUR = '#14110F';

export const DISC_COLOURS: Record<ManaType, string> = {
  W: '#F3EFC0',
  U: '#B3CEEA',
  B: '#B5ABA3',
  R: '#EB9F82',
  G: '#9BC39A',
  C: '#D0CAC4',
};

/** Flexible's wheel has no glyph, so its five colours are stronger than the discs'. */
export const FLEX_COLOURS = ['#F2DF86', '#6FB1EA', '#6B6175', '#E8704F', '#55B273'];

/** Borders a counter in use. `wash` thins one into a background. */
export const TINTS: Record<Counter | 'gold', string> = {
  W: '#D2B03F',
  U: '#4A9BE0',
  B: '#8E7C96',
  R: '#E0603F',
  G: '#3FA861',
  C: '#8E95A8',
  flex: '#8B7FF0',
  gold: '#E09A2B',
};

export function wash(tint: string): string {
  return `${tint}2E`;
}

export const RARITY_COLOURS: Record<Rarity, string> = {
  common: '#666D85',
  uncommon: '#8FB0C6',
  rare: '#D1A72E',
  mythic: '#E5622B',
  special: '#A56BD6',
};

export function toneOf(kind: Kind): Tone {
  return kind === 'other' ? 'muted' : kind;
}

/** A background in the colour of a card's frame. */
export function washOf({ colors }: Card): string {
  return wash(colors.length > 1 ? TINTS.gold : TINTS[colors.find(isManaType) ?? 'C']);
}
