import type { Cost } from '@/domain/mana/cost';

/** In the order of the Tracker's sections. */
export const KINDS = [
  'removal',
  'counterspell',
  'trick',
  'protection',
  'flashThreat',
  'other',
] as const;
export type Kind = (typeof KINDS)[number];

/** Lowest first. */
export const RARITIES = ['common', 'uncommon', 'rare', 'mythic', 'special'] as const;
export type Rarity = (typeof RARITIES)[number];

/** One way to play a card at instant speed. */
export type Way = {
  cost: Cost;
  kind: Kind;
  /** What must be true besides the mana. Null makes this a sure way. */
  condition: string | null;
  /** The sentence that decided the kind. */
  gist: string;
};

/** A cost that never decides whether a card is listed, such as kicker. */
export type ExtraCost = {
  label: string;
  /** The whole spell's cost with it, or null if it asks for no mana. */
  total: Cost | null;
};

export type PrintedFace = {
  name: string;
  manaCost: string;
  typeLine: string;
  oracleText: string;
  /** Power and toughness, such as `3/1`. */
  stats: string | null;
};

/** One face of a printing that can be played at instant speed. */
export type Card = PrintedFace & {
  id: string;
  recordId: string;
  manaValue: number;
  cost: Cost;
  keywords: string[];
  colors: string[];
  rarity: Rarity;
  setCode: string;
  setName: string;
  /** From a bonus sheet of the draft set that it was downloaded with. */
  isBonus: boolean;
  standardLegal: boolean;
  /** An instant, or a card with Flash. Other cards are here for a way such as ninjutsu. */
  isInstantSpeed: boolean;
  kind: Kind;
  imageUrl: string | null;
  /** Never empty. Sure ways first, then by the kinds' matching order, then dearest first. */
  ways: Way[];
  extraCosts: ExtraCost[];
  otherFaces: PrintedFace[];
};

export function isSure(way: Way): boolean {
  return way.condition === null;
}
