import { inChunksOf } from '@/domain/chunks';
import type { CardSource } from '@/domain/ports/CardSource';

import { sampleCardRecords, sampleSetRecords } from './sampleRecords';

const PAGE_SIZE = 25;

/** Serves the invented cards in pages, as Scryfall would. */
export const sampleSource: CardSource = {
  fetchSets: async () => sampleSetRecords,

  async fetchCards(set, onPage) {
    const codes = set && [set.code, ...set.bonusSheets.map(({ code }) => code)];
    const records = sampleCardRecords.filter((record) =>
      codes ? codes.includes(record.set) : record.legalities.standard === 'legal',
    );
    for (const page of inChunksOf(PAGE_SIZE, records)) {
      onPage({ records: page, total: records.length });
    }
  },
};
