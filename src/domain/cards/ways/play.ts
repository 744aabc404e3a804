import type { Cost } from '@/domain/mana/cost';

/** What must be paid, and what must be true besides. No conditions make a sure way. */
export type Price = { cost: Cost; conditions: string[] };

/** A way to play a card, before its kinds are judged. */
export type Play = Price & {
  /** The rules text that then applies. */
  text: string;
  bringsCreature: boolean;
};
