import { RARITIES, type Card } from './card';

const names = new Intl.Collator('en');

/** Rarest first, then by name. Cards are stored in this order, so that a tap compares no names. */
export function inListOrder(cards: Card[]): Card[] {
  return [...cards].sort(
    (a, b) =>
      RARITIES.indexOf(b.rarity) - RARITIES.indexOf(a.rarity) || names.compare(a.name, b.name),
  );
}
