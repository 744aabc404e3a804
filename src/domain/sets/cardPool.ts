import type { Card } from '@/domain/cards/card';
import type { Printing } from '@/domain/cards/importRecord';

import type { BonusSheet, DraftSet } from './draftSet';

// Scryfall drops a search term that it does not know, so both pools check every printing again.

export function standardPool(printings: Printing[]): Card[] {
  const legal = printings.filter(({ cards }) => cards.some((card) => card.standardLegal));
  return onePrintingEach(legal).flatMap(({ cards }) => cards);
}

/** The cards that a set's boosters can hold. */
export function draftPool(printings: Printing[], set: DraftSet): Card[] {
  const playable = printings.filter(({ cards }) => cards.length > 0).sort(byCollectorNumber);
  const own = withoutStarterDeckCards(playable.filter(({ record }) => record.set === set.code));
  const bonus = playable.filter((printing) =>
    set.bonusSheets.some((sheet) => isOn(sheet, printing)),
  );
  return onePrintingEach([...own, ...bonus])
    .flatMap(({ cards }) => cards)
    .map((card) => ({ ...card, isBonus: card.setCode !== set.code }));
}

/** Keeps the first printing of each card. */
export function onePrintingEach(printings: Printing[]): Printing[] {
  const first = new Map<string, Printing>();
  for (const printing of printings) {
    if (!first.has(identityOf(printing))) first.set(identityOf(printing), printing);
  }
  return [...first.values()];
}

/** New sets have the booster flag on no card yet, so it counts only where a third have it. */
function withoutStarterDeckCards(printings: Printing[]): Printing[] {
  const all = new Set(printings.map(identityOf));
  const inBoosters = new Set(printings.filter(({ record }) => record.booster).map(identityOf));
  if (inBoosters.size * 3 < all.size) return printings;
  return printings.filter((printing) => inBoosters.has(identityOf(printing)));
}

function isOn({ code, releasedAt, numbers }: BonusSheet, printing: Printing): boolean {
  const number = collectorNumber(printing);
  return (
    printing.record.set === code &&
    (!releasedAt || printing.record.released_at === releasedAt) &&
    (!numbers || (number >= numbers.from && number <= numbers.to))
  );
}

function identityOf({ record }: Printing): string {
  return record.oracle_id ?? record.name;
}

/** By its digits alone: `49a` and `U5` occur. */
function collectorNumber({ record }: Printing): number {
  return Number(record.collector_number?.match(/\d+/)?.[0] ?? 0);
}

function byCollectorNumber(a: Printing, b: Printing): number {
  return collectorNumber(a) - collectorNumber(b);
}
