import { isPreview, newestFirst, type CardSet, type DraftSet } from '@/domain/sets/draftSet';
import { environmentOf, keyOf, type Environment } from '@/domain/sets/environment';

import { filesIn } from './archive';
import type { Shelf } from './formats';
import type { LibraryState } from './library';

export function shelfOf({ index }: LibraryState, environment: Environment): Shelf | undefined {
  return index.shelves[keyOf(environment)];
}

export function allShelves({ index }: LibraryState): Shelf[] {
  return Object.values(index.shelves);
}

export function hasCardData(library: LibraryState): boolean {
  return allShelves(library).length > 0;
}

/** Null for Standard, and for a set that is neither listed nor downloaded. */
export function setOf(library: LibraryState, environment: Environment): DraftSet | null {
  const listed = library.sets.find(({ code }) => code === environment.setCode);
  return listed ?? shelfOf(library, environment)?.set ?? null;
}

/** Newest first. A downloaded set is on offer even if the set list is lost. */
export function setsOnOffer(library: LibraryState, now: number): CardSet[] {
  const unlisted = allShelves(library)
    .flatMap(({ set }) => set ?? [])
    .filter((set) => !library.sets.some(({ code }) => code === set.code));
  return [...library.sets, ...unlisted].sort(newestFirst).map((set) => {
    const shelf = shelfOf(library, environmentOf(set));
    return {
      ...set,
      isPreview: isPreview(set, now),
      downloaded: shelf !== undefined,
      cardCount: shelf?.cardCount ?? 0,
    };
  });
}

type Summary = {
  lastDataUpdate: number | null;
  hasStandard: boolean;
  setCount: number;
  bytes: number;
  skipped: number;
};

/** The date is that of the cards in use. Another set's download says nothing about them. */
export function summarise(library: LibraryState, inUse: Environment): Summary {
  const shelves = allShelves(library);
  return {
    lastDataUpdate: shelfOf(library, inUse)?.file.savedAt ?? null,
    hasStandard: shelves.some(({ set }) => set === null),
    setCount: shelves.filter(({ set }) => set !== null).length,
    bytes: filesIn(library.index).reduce((total, { bytes }) => total + bytes, 0),
    skipped: shelves.reduce((total, { skipped }) => total + skipped, 0),
  };
}
