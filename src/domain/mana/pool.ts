import { SOURCES, type Source } from './sources';

/** How many of each source the opponent has open. */
export type ManaPool = Record<Source, number>;

export const MAX_PER_SOURCE = 20;

export const EMPTY_POOL = Object.fromEntries(SOURCES.map((source) => [source, 0])) as ManaPool;

export function totalMana(pool: ManaPool): number {
  return SOURCES.reduce((total, source) => total + pool[source], 0);
}

export function openSources(pool: ManaPool): Source[] {
  return SOURCES.filter((source) => pool[source] > 0);
}
