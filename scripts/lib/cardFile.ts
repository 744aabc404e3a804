import { importRecord, type Printing } from '@/domain/cards/importRecord';
import { rejectIfCorrupt } from '@/domain/failure';

import { readJsonLines } from './jsonLines';

/** Imports a file of Scryfall records, keeping only the printings that give a card. */
export async function importFile(
  path: string,
): Promise<{ printings: Printing[]; skipped: number }> {
  const printings: Printing[] = [];
  let skipped = 0;
  let total = 0;
  for await (const raw of readJsonLines(path)) {
    const printing = importRecord(raw);
    total += 1;
    if (!printing) skipped += 1;
    else if (printing.cards.length > 0) printings.push(printing);
  }
  rejectIfCorrupt(skipped, total);
  return { printings, skipped };
}
