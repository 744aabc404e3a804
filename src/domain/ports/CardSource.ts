import type { DraftSet } from '@/domain/sets/draftSet';

/** `total` counts the records of every page. */
export type CardPage = { records: unknown[]; total: number };

/** Unchecked records in Scryfall's shape. Both calls reject with a `DownloadError`. */
export interface CardSource {
  fetchSets(signal?: AbortSignal): Promise<unknown[]>;
  /** Hands over each page of a draft set's cards, or of Standard's when `set` is null. */
  fetchCards(
    set: DraftSet | null,
    onPage: (page: CardPage) => void,
    signal?: AbortSignal,
  ): Promise<void>;
}
