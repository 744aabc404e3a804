import { inListOrder } from '@/domain/cards/order';
import { downloadCards, type CardDownload } from '@/domain/sets/cardDownload';
import { importSets } from '@/domain/sets/importSets';
import { systemClock } from '@/infrastructure/device/clock';
import { createScryfallSource, userAgentFor } from '@/infrastructure/scryfall/scryfallSource';

import app from '~/app.json';
import { importFile } from './cardFile';

/** The cards of "standard", of a set code, or of a `.jsonl.gz` file. */
export async function loadCards(target: string): Promise<CardDownload> {
  if (/[./]/.test(target)) {
    const { printings, skipped } = await importFile(target);
    return { cards: inListOrder(printings.flatMap(({ cards }) => cards)), skipped };
  }

  const source = createScryfallSource({
    address: process.env.SCRYFALL_URL,
    userAgent: userAgentFor(app.expo.version),
    clock: systemClock,
  });
  const code = target.trim().toLowerCase();
  if (code === 'standard') return downloadCards(source, null);

  const set = importSets(await source.fetchSets()).find((candidate) => candidate.code === code);
  if (!set) throw new Error(`No draft set has the code "${code}".`);
  return downloadCards(source, set);
}
