export const COLOURS = ['W', 'U', 'B', 'R', 'G'] as const;

export const MANA_TYPES = [...COLOURS, 'C'] as const;
export type ManaType = (typeof MANA_TYPES)[number];

export const COUNTERS = [...MANA_TYPES, 'flex'] as const;
export type Counter = (typeof COUNTERS)[number];

/** The ten colour pairs, each in the order that cards print it. */
export const DUALS = ['WU', 'UB', 'BR', 'RG', 'GW', 'WB', 'UR', 'BG', 'RW', 'GU'] as const;
export type Dual = (typeof DUALS)[number];

/** Everything that makes one mana, least versatile first. */
export const SOURCES = [...MANA_TYPES, ...DUALS, 'flex'] as const;
export type Source = (typeof SOURCES)[number];

export function isManaType(letter: string): letter is ManaType {
  return MANA_TYPES.some((type) => type === letter);
}

/** The mana types that a source or a symbol names: `GU` and `G/U` both give green and blue. */
export function typesIn(letters: string): ManaType[] {
  return [...letters].filter(isManaType);
}

export function makes(source: Source, type: ManaType): boolean {
  return source === 'flex' || source.includes(type);
}
