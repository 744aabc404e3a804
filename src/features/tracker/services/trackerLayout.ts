import type { ScaledSize } from 'react-native';

import { GUTTER } from '@/theme/spacing';

type Window = Pick<ScaledSize, 'width' | 'height' | 'fontScale'>;

export const COUNTER_GAP = 4;
export const TILE_GAP = 8;

const MIN_TARGET = 44;
/** The width of "20" on a counter, at the default text size. */
const COUNT_WIDTH = 28;
/** Six counts and the two-part toggle, with its border. */
const TALLY_WIDTH = 8 * MIN_TARGET + 6;
const MIN_TILE_WIDTH = 92;
const STEPPER_ROW_HEIGHT = 52;
/** Below this, pinned controls would leave room for fewer than three rows of results. */
const MIN_HEIGHT_TO_PIN = 700;

/** One row where every counter is wide enough for a thumb and its count, else four to a row. */
export function counterColumns({ width, fontScale }: Window): number {
  const fit = howManyFit(width, Math.max(MIN_TARGET, COUNT_WIDTH * fontScale));
  return fit >= 7 ? 7 : Math.min(4, fit);
}

/** Up to four to a row, each with room for its two buttons. */
export function stepperColumns({ width, fontScale }: Window, steppers: number): number {
  return Math.max(
    1,
    Math.min(4, steppers, howManyFit(width, 2 * MIN_TARGET * Math.max(1, fontScale))),
  );
}

/** On a narrow phone the tally reaches into the gutters, if that keeps it on one row. */
export function tallyOverhang({ width }: Window): number {
  const needed = (TALLY_WIDTH - (width - 2 * GUTTER)) / 2;
  return needed > 0 && needed <= GUTTER ? needed : 0;
}

export function tileColumns({ width, fontScale }: Window): number {
  return Math.min(3, howManyFit(width, MIN_TILE_WIDTH * fontScale));
}

export function tileWidth(window: Window): number {
  return (window.width - 2 * GUTTER + TILE_GAP) / tileColumns(window) - TILE_GAP;
}

/** With large text or a short screen, the controls scroll away with the results. */
export function scrollsAsOne(window: Window, steppers: number): boolean {
  const stepperRows = Math.ceil(steppers / stepperColumns(window, steppers));
  return window.height / window.fontScale - stepperRows * STEPPER_ROW_HEIGHT < MIN_HEIGHT_TO_PIN;
}

function howManyFit(width: number, each: number): number {
  return Math.max(1, Math.floor((width - 2 * GUTTER + COUNTER_GAP) / (each + COUNTER_GAP)));
}
