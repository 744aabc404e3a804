import type { Card } from '@/domain/cards/card';
import { importRecord, type Printing } from '@/domain/cards/importRecord';
import { inListOrder } from '@/domain/cards/order';
import { DownloadError, rejectIfCorrupt } from '@/domain/failure';
import type { CardSource } from '@/domain/ports/CardSource';

import { draftPool, standardPool } from './cardPool';
import type { DraftSet } from './draftSet';

export type Progress = { loaded: number; total: number };

export type CardDownload = { cards: Card[]; skipped: number };

type Options = { onProgress?: (progress: Progress) => void; signal?: AbortSignal };

/** Downloads a draft set's pool, or Standard's when `set` is null. */
export async function downloadCards(
  source: CardSource,
  set: DraftSet | null,
  { onProgress, signal }: Options = {},
): Promise<CardDownload> {
  const printings: Printing[] = [];
  let progress: Progress = { loaded: 0, total: 0 };

  // Each page is imported as it arrives, so that taps never wait on the whole download.
  await source.fetchCards(
    set,
    ({ records, total }) => {
      printings.push(...records.flatMap((record) => importRecord(record) ?? []));
      progress = { loaded: progress.loaded + records.length, total };
      onProgress?.(progress);
    },
    signal,
  );

  // A record that was promised and never sent counts as a bad one.
  const expected = Math.max(progress.loaded, progress.total);
  const skipped = expected - printings.length;
  rejectIfCorrupt(skipped, expected);

  const cards = set ? draftPool(printings, set) : standardPool(printings);
  if (!set && cards.length === 0) throw new DownloadError({ reason: 'noCards' });
  return { cards: inListOrder(cards), skipped };
}
